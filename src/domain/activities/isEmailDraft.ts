import type { LocalActivity } from '../../types/LocalActivity';

/** True for an email that went to a mail app but is not known to be sent. Sending gives it a direction. */
export function isEmailDraft({
  kind,
  logState,
  direction,
}: LocalActivity): boolean {
  return kind === 'email' && logState === 'pending' && direction === null;
}
