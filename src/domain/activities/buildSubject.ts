import {
  getFullName,
  MAX_SUBJECT_LENGTH,
  removeUnstorableCharacters,
  type ContactFields,
} from '@afterdial/contracts';

/** Returns a subject such as "Call with Priya Raman" that fits every CRM. */
export function buildSubject(prefix: string, contact: ContactFields): string {
  return removeUnstorableCharacters(
    `${prefix} ${getFullName(contact)}`.slice(0, MAX_SUBJECT_LENGTH),
  );
}
