import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** False when Apple Mail has no account. */
  canSendMail(): Promise<boolean>;
  /** Presents the system composer. Resolves to sent, saved, cancelled or failed. */
  composeMail(
    recipients: string[],
    subject: string,
    body: string,
  ): Promise<string>;
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('MailComposer');
