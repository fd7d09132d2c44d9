import { CrmError } from '../../CrmError.ts';

/** Windows gives the same answer for a wrong password, an expired one and a locked account. */
export class RejectedLogonError extends CrmError {
  constructor() {
    super(
      'needsReauth',
      'The server didn’t accept your username or password. If they’re right, ask your IT administrator whether your account is locked or its password has expired.',
    );
  }
}

/** The server uses AD FS, and the login's `clientId` is missing or unknown there. */
export class ClientIdError extends CrmError {
  constructor(message: string) {
    super('connection', message);
  }
}
