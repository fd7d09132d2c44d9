import { removeUnstorableCharacters } from '@afterdial/contracts';
import { CrmError } from '../CrmError.ts';
import type { MaxLengths } from './fetchMaxLengths.ts';
import type { RowValues } from './odata.ts';

/** Ends a description whose whole text is in an attached note. */
export const OVERFLOW_SUFFIX = '… [Full text in the attached note]';

const COLUMN_LABELS: Record<string, string> = {
  companyname: 'company',
  emailaddress1: 'email address',
  firstname: 'first name',
  jobtitle: 'job title',
  lastname: 'last name',
  mobilephone: 'mobile number',
  notetext: 'note',
  telephone1: 'work number',
};

export class TextTooLongError extends CrmError {
  constructor(column: string, maxLength: number) {
    super(
      'rejected',
      `Dynamics 365 allows at most ${maxLength.toLocaleString('en-US')} characters in the ${COLUMN_LABELS[column] ?? column} field.`,
    );
  }
}

/** Never leaves half of a surrogate pair at the end. */
export function truncateText(
  text: string,
  maxLength = Infinity,
  suffix = '…',
): string {
  return text.length <= maxLength
    ? text
    : removeUnstorableCharacters(
        text.slice(0, Math.max(maxLength - suffix.length, 0)),
      ) + suffix;
}

/** Returns what fits the `description` column, and the whole of `text` when that is not all. */
export function fitDescription(
  text: string | null,
  maxLengths: MaxLengths,
): { description: string | null; overflowText: string | null } {
  const description =
    text && truncateText(text, maxLengths.description, OVERFLOW_SUFFIX);
  return { description, overflowText: description === text ? null : text };
}

/** Refuses text that the user must shorten, because truncating it would lose part of it. */
export function assertTextsFit(
  values: RowValues,
  maxLengths: MaxLengths,
): void {
  for (const [column, value] of Object.entries(values)) {
    const maxLength = maxLengths[column] ?? Infinity;
    if (typeof value === 'string' && value.length > maxLength) {
      throw new TextTooLongError(column, maxLength);
    }
  }
}
