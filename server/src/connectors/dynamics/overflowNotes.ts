import { v5 as uuidv5 } from 'uuid';
import type { ODataClient } from './createODataClient.ts';
import { OVERFLOW_SUFFIX } from './fitTexts.ts';
import { buildLookupBinding, type Row, type RowReference } from './odata.ts';
import { getParentProperty } from './tables.ts';

// An overflow note is an annotation that holds the whole text of a truncated description.

export const OVERFLOW_NOTE_SUBJECT = 'Full text';
const ENDING_LENGTH = 40;

/** Derived from the parent's id, so that a repeated write finds the same note. */
function getOverflowNote(parentId: string): RowReference {
  return {
    tableName: 'annotation',
    id: uuidv5(`afterdial://overflow-note/${parentId}`, uuidv5.URL),
  };
}

/** Returns the start of the text when the description of `row` is truncated, otherwise null. */
function getTruncatedText({ values: { description } }: Row): string | null {
  return typeof description === 'string' &&
    description.endsWith(OVERFLOW_SUFFIX)
    ? description.slice(0, -OVERFLOW_SUFFIX.length)
    : null;
}

export function hasOverflowNote(row: Row): boolean {
  return getTruncatedText(row) !== null;
}

export function saveOverflowNote(
  client: ODataClient,
  parent: RowReference,
  text: string,
): Promise<void> {
  return client.upsertRow(getOverflowNote(parent.id), {
    subject: OVERFLOW_NOTE_SUBJECT,
    notetext: text,
    ...buildLookupBinding(
      getParentProperty('annotation', parent.tableName),
      parent,
    ),
  });
}

export function deleteOverflowNote(
  client: ODataClient,
  parentId: string,
): Promise<void> {
  return client.deleteRow(getOverflowNote(parentId));
}

/** A correction in the CRM can shorten `truncatedText`, so its end is searched for in `fullText`. */
function getRemainingText(fullText: string, truncatedText: string): string {
  const ending = truncatedText.slice(-ENDING_LENGTH);
  const index = fullText.indexOf(ending, truncatedText.length - ending.length);
  return fullText.slice(
    index < 0 ? truncatedText.length : index + ending.length,
  );
}

/** Appends the rest of the text to each truncated description, which may have been corrected in the CRM. */
export async function restoreDescriptions(
  client: ODataClient,
  rows: Row[],
): Promise<Row[]> {
  const notes = await client.fetchRowsByIds(
    {
      tableName: 'annotation',
      columns: ['notetext', '_objectid_value'],
      conditions: [],
    },
    rows.filter(hasOverflowNote).map(row => getOverflowNote(row.id).id),
  );
  const textsByParentId = new Map(
    notes.map(({ values }) => [values._objectid_value, values.notetext]),
  );
  return rows.map(row => {
    const truncatedText = getTruncatedText(row);
    const fullText = textsByParentId.get(row.id);
    if (truncatedText === null || typeof fullText !== 'string') {
      return row;
    }
    const description =
      truncatedText + getRemainingText(fullText, truncatedText);
    return { ...row, values: { ...row.values, description } };
  });
}
