import { removeUnstorableCharacters } from '@afterdial/contracts';

export type CrmErrorKind =
  /** The request had no effect or has ended; a retry can succeed. */
  | 'transient'
  /** No response arrived, so the CRM may still be processing the request. */
  | 'unanswered'
  /** The CRM refuses this record, for example by a validation rule or a permission. */
  | 'rejected'
  /** The record changed after it was read for a conditional update. */
  | 'stale'
  | 'rateLimited'
  /** The credentials were refused, also after a refresh. */
  | 'needsReauth'
  /** No request of this connection can succeed until an administrator acts. */
  | 'connection';

/** A classified CRM failure. `message` is shown to the user. */
export class CrmError extends Error {
  constructor(
    readonly kind: CrmErrorKind,
    message: string,
    /** For "rateLimited": how long to send nothing. */
    readonly retryAfterSec = 60,
  ) {
    super(removeUnstorableCharacters(message));
  }
}
