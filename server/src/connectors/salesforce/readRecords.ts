import { z } from 'zod';
import type { CrmIdPage, CrmRecord, CrmRemoval } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { iterateWithoutBlocking } from '../iterateWithoutBlocking.ts';
import { isFieldReadable, type Metadata } from './metadata.ts';
import type { ReadMapping } from './RecordMapping.ts';
import type { SalesforceSession } from './SalesforceSession.ts';
import {
  buildQueryPath,
  buildSelect,
  fetchQueryResult,
  formatSoqlLiteral,
  type QueryRow,
} from './soql.ts';

const systemFieldsSchema = z.object({
  IsDeleted: z.boolean(),
  LastModifiedDate: z.coerce.date(),
  MasterRecordId: z.string().nullish(),
  ConvertedContactId: z.string().nullish(),
});

const idPageTokenSchema = z.object({
  mappingIndex: z.number(),
  path: z.string().optional(),
});

export function buildRecordSelect(
  mapping: ReadMapping<unknown>,
  metadata: Metadata,
  conditions: string[],
): string {
  const readablePaths = mapping.fieldPaths.filter(path =>
    isFieldReadable(metadata, mapping.objectName, path),
  );
  return buildSelect(
    ['Id', 'IsDeleted', 'LastModifiedDate', ...readablePaths],
    mapping.objectName,
    conditions,
  );
}

/** The sync scope for a full read. A delta also asks for converted leads, in order to remove them. */
export function getFullReadConditions(
  mapping: ReadMapping<unknown>,
  context: CrmConnectorContext,
): string[] {
  return mapping.objectName === 'Lead'
    ? ['IsConverted = false']
    : mapping.getScopeConditions(context);
}

/** Skips a row that cannot be parsed, so that one record never stops a pull. */
export async function parseRows<Fields>(
  mapping: ReadMapping<Fields>,
  rows: QueryRow[],
  context: CrmConnectorContext,
): Promise<{ records: CrmRecord<Fields>[]; removals: CrmRemoval[] }> {
  const records: CrmRecord<Fields>[] = [];
  const removals: CrmRemoval[] = [];
  for await (const row of iterateWithoutBlocking(rows)) {
    try {
      const {
        IsDeleted,
        LastModifiedDate,
        MasterRecordId,
        ConvertedContactId,
      } = systemFieldsSchema.parse(row);
      const fields = IsDeleted ? null : mapping.parseFields(row, context);
      if (fields) {
        records.push({
          crmId: row.Id,
          fields,
          updatedAt: LastModifiedDate,
          revision: LastModifiedDate.toUTCString(),
        });
      } else {
        removals.push({
          crmId: row.Id,
          mergedIntoCrmId: MasterRecordId ?? ConvertedContactId ?? null,
        });
      }
    } catch (error) {
      context.logger.warn(
        { err: error, crmId: row.Id },
        'Skipped an unreadable CRM record',
      );
    }
  }
  return { records, removals };
}

export async function readRecords<Fields>(
  { rest, context }: SalesforceSession,
  metadata: Metadata,
  mappings: ReadMapping<Fields>[],
  crmIds: string[],
): Promise<CrmRecord<Fields>[]> {
  const records: CrmRecord<Fields>[] = [];
  for (const mapping of mappings.filter(
    ({ objectName }) => metadata.objects[objectName],
  )) {
    const idLiterals = crmIds
      .filter(crmId => crmId.startsWith(mapping.idPrefix))
      .map(formatSoqlLiteral);
    if (idLiterals.length > 0) {
      const soql = buildRecordSelect(mapping, metadata, [
        `Id IN (${idLiterals.join(',')})`,
      ]);
      const result = await fetchQueryResult(
        rest,
        buildQueryPath('queryAll', soql),
      );
      const parsedRows = await parseRows(mapping, result.records, context);
      records.push(...parsedRows.records);
    }
  }
  return records;
}

/** Lists the objects of `mappings` one after another. */
export async function listRecordIds(
  { rest, context }: SalesforceSession,
  metadata: Metadata,
  mappings: ReadMapping<unknown>[],
  pageToken: string | null,
): Promise<CrmIdPage> {
  const { mappingIndex, path } = pageToken
    ? idPageTokenSchema.parse(JSON.parse(pageToken))
    : { mappingIndex: 0 };
  const mapping = mappings[mappingIndex];
  const nextMappingToken =
    mappingIndex + 1 < mappings.length
      ? JSON.stringify({ mappingIndex: mappingIndex + 1 })
      : null;
  if (!mapping || !metadata.objects[mapping.objectName]) {
    return { crmIds: [], nextPageToken: nextMappingToken };
  }
  const soql = buildSelect(
    ['Id'],
    mapping.objectName,
    getFullReadConditions(mapping, context),
  );
  const { records, nextRecordsUrl } = await fetchQueryResult(
    rest,
    path ?? buildQueryPath('query', soql),
  );
  return {
    crmIds: records.map(row => row.Id),
    nextPageToken: nextRecordsUrl
      ? JSON.stringify({ mappingIndex, path: nextRecordsUrl })
      : nextMappingToken,
  };
}
