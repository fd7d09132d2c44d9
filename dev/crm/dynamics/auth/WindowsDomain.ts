import type { TokenState } from './accessTokens.ts';

export const DOMAIN_NAME = 'MARLOW';
export const USERNAME = 'dwhitlock';
const ACCOUNT_NAMES = [
  `${DOMAIN_NAME}\\${USERNAME}`,
  `${USERNAME}@marlow.example`,
];

/** The state of a Windows domain with one account, and of its AD FS. */
export interface WindowsDomain extends TokenState {
  password: string;
  failedLogonCount: number;
}

/** Returns whether the logon succeeds, and counts it when it fails. */
export function recordLogon(
  domain: WindowsDomain,
  accountName: string,
  isPasswordCorrect: boolean,
): boolean {
  const isAccepted =
    isPasswordCorrect &&
    ACCOUNT_NAMES.some(
      name => name.toLowerCase() === accountName.toLowerCase(),
    );
  if (!isAccepted) {
    domain.failedLogonCount += 1;
  }
  return isAccepted;
}
