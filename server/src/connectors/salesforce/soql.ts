import { z } from 'zod';
import { API_ROOT, type RestClient } from './createRestClient.ts';

type FieldValue = string | number | boolean | Date | null;
export type FieldValues = Record<string, FieldValue>;

const ESCAPE_SEQUENCES: Record<string, string> = {
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
};

export const queryResultSchema = z.object({
  totalSize: z.number(),
  nextRecordsUrl: z.string().startsWith(`${API_ROOT}/`).optional(),
  records: z.array(z.looseObject({ Id: z.string() })),
});
export type QueryRow = z.infer<typeof queryResultSchema>['records'][number];

export function formatSoqlLiteral(value: FieldValue): string {
  if (value instanceof Date) {
    return value.toISOString().replace(/\.\d+Z$/, 'Z');
  }
  if (typeof value === 'string') {
    return `'${value.replace(/[\\'\n\r\t]/g, character => ESCAPE_SEQUENCES[character] ?? `\\${character}`)}'`;
  }
  return String(value);
}

/** "queryAll" also returns deleted and archived records. */
export function buildQueryPath(
  resource: 'query' | 'queryAll',
  soql: string,
): string {
  return `${API_ROOT}/${resource}?q=${encodeURIComponent(soql)}`;
}

export function buildSelect(
  fieldNames: string[],
  objectName: string,
  conditions: string[],
): string {
  const whereClause =
    conditions.length > 0 ? ` WHERE ${conditions.join(' AND ')}` : '';
  return `SELECT ${fieldNames.join(',')} FROM ${objectName}${whereClause}`;
}

export async function fetchQueryResult(
  client: RestClient,
  path: string,
): Promise<z.infer<typeof queryResultSchema>> {
  const { body } = await client.sendRequest({ method: 'GET', path });
  return queryResultSchema.parse(body);
}
