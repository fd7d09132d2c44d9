import { difference, partition, uniq } from 'es-toolkit';
import { crmTextSchema } from '../crmText.schema.ts';
import type { RowValues } from './odata.ts';

/** A list of the app that Dynamics spreads over several columns, such as email addresses. */
export interface TextList {
  columns: string[];
  texts: string[];
}

function assignColumns(
  { columns, texts }: TextList,
  previousTexts: string[],
  storedValues: RowValues,
): [column: string, text: string | null][] {
  const getStoredText = (column: string): string =>
    crmTextSchema.parse(storedValues[column]) ?? '';
  const addedTexts = difference(uniq(texts), columns.map(getStoredText));
  const [clearedColumns, freeColumns] = partition(
    columns.filter(column => !texts.includes(getStoredText(column))),
    column => previousTexts.includes(getStoredText(column)),
  );
  const changedColumns = [...clearedColumns, ...freeColumns].slice(
    0,
    Math.max(clearedColumns.length, addedTexts.length),
  );
  return changedColumns.map((column, index) => [
    column,
    addedTexts[index] ?? null,
  ]);
}

/**
 * Returns the column changes that turn `previousLists` into `lists`. A text that stays keeps its
 * column in `storedValues`, and a new text takes the column of a removed one first.
 */
export function assignListColumns(
  lists: TextList[] = [],
  previousLists: TextList[] = [],
  storedValues: RowValues = {},
): RowValues {
  return Object.fromEntries(
    lists.flatMap((list, index) =>
      assignColumns(list, previousLists[index]?.texts ?? [], storedValues),
    ),
  );
}
