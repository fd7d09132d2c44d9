// httpntlm ships no type declarations. These cover its message functions only.
declare module 'httpntlm' {
  export interface Type2Message {
    negotiateFlags: number;
    targetInfo?: Buffer;
  }

  interface MessageOptions {
    auth_scheme: string;
    domain?: string;
    username?: string;
    password?: string;
  }

  export const ntlm: {
    createType1Message(options: MessageOptions): string;
    parseType2Message(
      header: string,
      onError: (error: Error) => void,
      options: MessageOptions,
    ): Type2Message | null;
    createType3Message(
      challenge: Type2Message,
      options: MessageOptions,
    ): string;
    create_NT_hashed_password(password: string): Buffer;
  };
}
