import { z } from 'zod';
import type { CrmIdPage, CrmRecord } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { parseEachRow, type ParsedRows } from '../parseEachRow.ts';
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

export function filterReadableMappings<Mapping extends ReadMapping<unknown>>(
  mappings: Mapping[],
  { objects }: Metadata,
): Mapping[] {
  return mappings.filter(({ objectName }) => objects[objectName]);
}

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

/** Ignores the rows of other objects than that of `mapping`. */
export function parseRows<Fields>(
  context: CrmConnectorContext,
  mapping: ReadMapping<Fields>,
  rows: QueryRow[],
): Promise<ParsedRows<Fields>> {
  const objectRows = rows.filter(row => row.Id.startsWith(mapping.idPrefix));
  return parseEachRow<QueryRow, Fields>(
    objectRows,
    'Id',
    context.logger,
    row => {
      const crmId = row.Id;
      const {
        IsDeleted,
        LastModifiedDate: updatedAt,
        MasterRecordId,
        ConvertedContactId = null,
      } = systemFieldsSchema.parse(row);
      const fields = IsDeleted ? null : mapping.parseFields(row, context);
      return fields
        ? { crmId, fields, updatedAt, revision: updatedAt.toUTCString() }
        : { crmId, mergedIntoCrmId: MasterRecordId ?? ConvertedContactId };
    },
  );
}

export async function readRecords<Fields>(
  { client, context }: SalesforceSession,
  metadata: Metadata,
  mappings: ReadMapping<Fields>[],
  crmIds: string[],
): Promise<CrmRecord<Fields>[]> {
  const records: CrmRecord<Fields>[] = [];
  for (const mapping of filterReadableMappings(mappings, metadata)) {
    const idLiterals = crmIds
      .filter(crmId => crmId.startsWith(mapping.idPrefix))
      .map(formatSoqlLiteral);
    if (idLiterals.length > 0) {
      const soql = buildRecordSelect(mapping, metadata, [
        `Id IN (${idLiterals.join(',')})`,
      ]);
      const result = await fetchQueryResult(
        client,
        buildQueryPath('queryAll', soql),
      );
      const parsedRows = await parseRows(context, mapping, result.records);
      records.push(...parsedRows.records);
    }
  }
  return records;
}

/** Lists the objects of `mappings` one after another. */
export async function listRecordIds(
  { client, context }: SalesforceSession,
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
    client,
    path ?? buildQueryPath('query', soql),
  );
  return {
    crmIds: records.map(row => row.Id),
    nextPageToken: nextRecordsUrl
      ? JSON.stringify({ mappingIndex, path: nextRecordsUrl })
      : nextMappingToken,
  };
}
