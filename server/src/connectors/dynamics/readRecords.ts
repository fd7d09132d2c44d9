import { difference } from 'es-toolkit';
import { z } from 'zod';
import type { CrmIdPage, CrmRecord } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { parseEachRow, type ParsedRows } from '../parseEachRow.ts';
import { MAX_PAGE_SIZE } from './createODataClient.ts';
import type { DynamicsSession } from './DynamicsSession.ts';
import { pulledTableNameSchema, type Metadata } from './metadata.ts';
import {
  buildQueryPath,
  dateTimeSchema,
  type Query,
  type Row,
} from './odata.ts';
import { getReplacementId } from './personReferences.ts';
import type { ReadMapping } from './RecordMapping.ts';
import { runOptionalStep } from './runOptionalStep.ts';

const systemColumnsSchema = z.object({
  '@odata.etag': z.string(),
  modifiedon: dateTimeSchema,
});

/** The next page of one query. */
export const pendingPageSchema = z.object({
  tableName: pulledTableNameSchema,
  path: z.string(),
});
export type PendingPage = z.infer<typeof pendingPageSchema>;

export function filterReadableMappings<Mapping extends ReadMapping<unknown>>(
  mappings: Mapping[],
  { readableTableNames }: Metadata,
): Mapping[] {
  return mappings.filter(({ tableName }) =>
    readableTableNames.includes(tableName),
  );
}

export function buildRecordQuery(
  mapping: ReadMapping<unknown>,
  context: CrmConnectorContext,
  metadata: Metadata,
  conditions: string[],
): Query {
  return {
    tableName: mapping.tableName,
    columns: ['modifiedon', ...mapping.columns],
    expand: mapping.getExpand?.(metadata),
    conditions: [
      ...mapping.getUserConditions(context, metadata),
      ...conditions,
    ],
  };
}

export async function parseRows<Fields>(
  session: DynamicsSession,
  mapping: ReadMapping<Fields>,
  fetchedRows: Row[],
): Promise<ParsedRows<Fields>> {
  const { client, context } = session;
  let rows = fetchedRows;
  for (const loadValues of mapping.relatedValueLoaders ?? []) {
    rows =
      (await runOptionalStep(session, 'loadRelatedValues', () =>
        loadValues(client, rows),
      )) ?? rows;
  }

  return parseEachRow<Row, Fields>(
    rows,
    'id',
    context.logger,
    ({ id: crmId, values }) => {
      const { modifiedon: updatedAt, '@odata.etag': revision } =
        systemColumnsSchema.parse(values);
      const fields = mapping.parseFields(values, context);
      return fields
        ? { crmId, fields, updatedAt, revision }
        : { crmId, mergedIntoCrmId: getReplacementId(values) };
    },
  );
}

/** An id does not reveal its table, so each table is asked for the ids that are still missing. */
export async function readRecords<Fields>(
  session: DynamicsSession,
  metadata: Metadata,
  mappings: ReadMapping<Fields>[],
  crmIds: string[],
): Promise<CrmRecord<Fields>[]> {
  const records: CrmRecord<Fields>[] = [];
  let missingIds = crmIds;
  for (const mapping of filterReadableMappings(mappings, metadata)) {
    const rows = await session.client.fetchRowsByIds(
      buildRecordQuery(mapping, session.context, metadata, []),
      missingIds,
    );
    records.push(...(await parseRows(session, mapping, rows)).records);
    missingIds = difference(
      missingIds,
      rows.map(row => row.id),
    );
  }
  return records;
}

/** One page has up to 5,000 ids of each table in `mappings`. */
export async function listRecordIds(
  { client, context }: DynamicsSession,
  metadata: Metadata,
  mappings: ReadMapping<unknown>[],
  pageToken: string | null,
): Promise<CrmIdPage> {
  const pendingPages = pageToken
    ? z.array(pendingPageSchema).parse(JSON.parse(pageToken))
    : filterReadableMappings(mappings, metadata).map(mapping => ({
        tableName: mapping.tableName,
        path: buildQueryPath({
          tableName: mapping.tableName,
          columns: [],
          conditions: [
            ...mapping.getUserConditions(context, metadata),
            ...mapping.getScopeConditions(context),
          ],
        }),
      }));

  const crmIds: string[] = [];
  const nextPages: PendingPage[] = [];
  for (const { tableName, path } of pendingPages) {
    const { rows, nextPath } = await client.fetchPage(
      tableName,
      path,
      MAX_PAGE_SIZE,
    );
    crmIds.push(...rows.map(row => row.id));
    if (nextPath) {
      nextPages.push({ tableName, path: nextPath });
    }
  }
  return {
    crmIds,
    nextPageToken: nextPages.length > 0 ? JSON.stringify(nextPages) : null,
  };
}
