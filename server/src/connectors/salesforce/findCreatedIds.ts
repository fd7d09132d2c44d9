import { subMinutes } from 'date-fns';
import type { ObjectName } from './metadata.ts';
import { findCurrentPersonId } from './replacedPeople.ts';
import type { SalesforceSession } from './SalesforceSession.ts';
import {
  buildQueryPath,
  buildSelect,
  fetchQueryResult,
  formatSoqlLiteral,
  type FieldValues,
} from './soql.ts';

const CLOCK_SKEW_MINUTES = 5;

/** Salesforce trims text and can change its line endings. */
function normalizeText(text: unknown): string | undefined {
  return typeof text === 'string'
    ? text.replace(/\s+/g, ' ').trim()
    : undefined;
}

/** Returns the ids of the records with `identifyingValues` that the user has created since `firstSentAt`. */
export async function findCreatedIds(
  { client, context }: SalesforceSession,
  objectName: ObjectName,
  identifyingValues: FieldValues,
  firstSentAt: Date,
): Promise<string[]> {
  // `Description` cannot appear in a WHERE clause, and a merge or conversion changes `WhoId`.
  const {
    Description: description,
    WhoId: sentPersonId,
    ...filterValues
  } = identifyingValues;
  const soql = buildSelect(
    ['Id', ...Object.keys(identifyingValues)],
    objectName,
    [
      `CreatedById = ${formatSoqlLiteral(context.crmUserId)}`,
      `CreatedDate >= ${formatSoqlLiteral(subMinutes(firstSentAt, CLOCK_SKEW_MINUTES))}`,
      ...Object.entries(filterValues).map(
        ([name, value]) =>
          `${name} = ${formatSoqlLiteral(typeof value === 'string' ? value.trim() || null : value)}`,
      ),
    ],
  );
  const { records } = await fetchQueryResult(
    client,
    buildQueryPath('queryAll', soql),
  );
  const candidates = records.filter(
    row => normalizeText(row.Description) === normalizeText(description),
  );

  const currentPersonId =
    typeof sentPersonId === 'string' &&
    candidates.some(row => row.WhoId !== sentPersonId)
      ? await findCurrentPersonId(client, sentPersonId)
      : sentPersonId;
  return candidates
    .filter(row => row.WhoId === sentPersonId || row.WhoId === currentPersonId)
    .map(row => row.Id);
}
