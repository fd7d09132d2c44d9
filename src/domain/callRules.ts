import {
  getFullName,
  MAX_SUBJECT_LENGTH,
  removeUnstorableCharacters,
  type CallOutcome,
  type ContactFields,
} from '@afterdial/contracts';

export const AUTO_LOG_DELAY_MINUTES = 10;
const MIN_ANSWERED_DURATION_SEC = 5;

/** A duration that was not measured implies no outcome. */
export function getDefaultOutcome(
  durationSec: number | null,
): CallOutcome | null {
  if (durationSec === null) {
    return null;
  }
  return durationSec < MIN_ANSWERED_DURATION_SEC ? 'No answer' : 'Connected';
}

/** Returns a subject such as "Call with Priya Raman" that fits every CRM. */
export function buildSubject(prefix: string, contact: ContactFields): string {
  return removeUnstorableCharacters(
    `${prefix} ${getFullName(contact)}`.slice(0, MAX_SUBJECT_LENGTH),
  );
}
