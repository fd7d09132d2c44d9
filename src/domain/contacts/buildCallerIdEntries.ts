import { getPhoneMatchKey, listPresentedNumbers } from '@afterdial/contracts';
import { groupBy, uniq } from 'es-toolkit';
import { formatCount, joinDetails } from '../formatting/formatText';

export const MAX_CALLER_ID_ENTRY_COUNT = 50_000;

/** One phone number of one contact. */
export interface ContactNumber {
  e164: string;
  extension: string | null;
  name: string;
  company: string | null;
}

export interface CallerIdEntry {
  /** E.164 without the plus sign. */
  digits: string;
  /** One line, without tabs. */
  label: string;
}

function buildLabel(owners: ContactNumber[]): string {
  const [name, ...otherNames] = uniq(owners.map(owner => owner.name));
  const [company, ...otherCompanies] = uniq(owners.map(owner => owner.company));
  // A switchboard's number is presented for everyone behind it.
  const isSwitchboard =
    otherNames.length > 0 || owners.every(owner => owner.extension);
  if (isSwitchboard && company && otherCompanies.length === 0) {
    return company;
  }
  if (otherNames.length === 0) {
    return joinDetails([name, company]);
  }
  return otherNames.length === 1
    ? `${name} or ${otherNames[0]}`
    : `${name} or ${formatCount(otherNames.length, 'other')}`;
}

/** Returns one entry per number, in numeric order. Past the limit, the first `contactNumbers` are kept. */
export function buildCallerIdEntries(contactNumbers: ContactNumber[]): {
  entries: CallerIdEntry[];
  omittedCount: number;
} {
  const ownersByMatchKey = groupBy(contactNumbers, ({ e164 }) =>
    getPhoneMatchKey(e164),
  );
  const numbers = Object.entries(ownersByMatchKey).flatMap(
    ([matchKey, owners]) =>
      listPresentedNumbers(matchKey).map(e164 => ({ e164, owners })),
  );
  const entries = numbers
    .slice(0, MAX_CALLER_ID_ENTRY_COUNT)
    .map(({ e164, owners }) => ({
      digits: e164.slice(1),
      label: buildLabel(owners).replace(/\s+/g, ' '),
    }))
    // The longest numbers exceed Number.MAX_SAFE_INTEGER, so they are compared as text.
    .sort(
      (first, second) =>
        first.digits.length - second.digits.length ||
        (first.digits < second.digits ? -1 : 1),
    );
  return { entries, omittedCount: numbers.length - entries.length };
}
