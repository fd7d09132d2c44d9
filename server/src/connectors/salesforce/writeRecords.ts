import { subMinutes } from 'date-fns';
import { intersection, isEqual, pick, union } from 'es-toolkit';
import { z } from 'zod';
import type { CrmRecord, CrmRecordWriter, CrmWrite } from '../CrmConnector.ts';
import { CrmError } from '../CrmError.ts';
import { hasErrorCode } from './classifyError.ts';
import { API_ROOT } from './createRestClient.ts';
import type { Metadata, ObjectName } from './metadata.ts';
import type { WriteMapping } from './RecordMapping.ts';
import type { SalesforceSession } from './SalesforceSession.ts';
import {
  buildQueryPath,
  buildSelect,
  fetchQueryResult,
  formatSoqlLiteral,
  type FieldValues,
} from './soql.ts';

const CLOCK_SKEW_MINUTES = 5;

// Assignment rules could move a lead out of its creator's view.
const WRITE_HEADERS = { 'Sforce-Auto-Assign': 'FALSE' };

const createResponseSchema = z.object({ id: z.string() });

/** Returns the values of `write` without the fields that the user may not set. */
function buildPermittedValues<Fields>(
  mapping: WriteMapping<Fields>,
  write: Omit<CrmWrite<Fields>, 'contactKind'>,
  metadata: Metadata,
  permission: 'createable' | 'updateable',
): FieldValues {
  return pick(
    mapping.buildValues(write, metadata),
    metadata.objects[mapping.getObjectName(write.fields)]?.[permission] ?? [],
  );
}

async function findCreatedIds(
  { rest, context }: SalesforceSession,
  objectName: ObjectName,
  identifyingValues: FieldValues,
  firstSentAt: Date,
): Promise<string[]> {
  // `Description` cannot appear in a WHERE clause.
  const { Description: description, ...filterValues } = identifyingValues;
  const soql = buildSelect(
    description ? ['Id', 'Description'] : ['Id'],
    objectName,
    [
      `CreatedById = ${formatSoqlLiteral(context.crmUserId)}`,
      `CreatedDate >= ${formatSoqlLiteral(subMinutes(firstSentAt, CLOCK_SKEW_MINUTES))}`,
      ...Object.entries(filterValues).map(
        ([name, value]) =>
          `${name} = ${formatSoqlLiteral(typeof value === 'string' ? value.trim() : value)}`,
      ),
    ],
  );
  const { records } = await fetchQueryResult(
    rest,
    buildQueryPath('queryAll', soql),
  );
  const getFirstLine = (text: unknown): string | undefined =>
    typeof text === 'string' ? text.split(/\r?\n/)[0] : undefined;
  return records
    .filter(row => getFirstLine(row.Description) === getFirstLine(description))
    .map(row => row.Id);
}

async function patchRecord(
  { rest }: SalesforceSession,
  objectName: ObjectName,
  crmId: string,
  values: FieldValues,
  headers: Record<string, string> = {},
): Promise<void> {
  await rest.sendRequest({
    method: 'PATCH',
    path: `${API_ROOT}/sobjects/${objectName}/${crmId}`,
    body: values,
    headers: { ...WRITE_HEADERS, ...headers },
  });
}

export function createRecordWriter<Fields>(
  session: SalesforceSession,
  mapping: WriteMapping<Fields>,
): CrmRecordWriter<Fields> {
  return {
    create: write =>
      session.runWithMetadata(async metadata => {
        const response = await session.rest.sendRequest({
          method: 'POST',
          path: `${API_ROOT}/sobjects/${mapping.getObjectName(write.fields)}`,
          body: buildPermittedValues(mapping, write, metadata, 'createable'),
          headers: WRITE_HEADERS,
        });
        return createResponseSchema.parse(response.body).id;
      }),

    recoverCreate: (write, firstSentAt) =>
      session.runWithMetadata(metadata => {
        const values = buildPermittedValues(
          mapping,
          write,
          metadata,
          'createable',
        );
        const identifyingValues = pick(
          values,
          values.CallObject ? ['CallObject'] : mapping.identifyingFieldNames,
        );
        return findCreatedIds(
          session,
          mapping.getObjectName(write.fields),
          identifyingValues,
          firstSentAt,
        );
      }),

    async delete(crmId, fields) {
      try {
        await session.rest.sendRequest({
          method: 'DELETE',
          path: `${API_ROOT}/sobjects/${mapping.getObjectName(fields)}/${crmId}`,
        });
      } catch (error) {
        if (!hasErrorCode(error, ['ENTITY_IS_DELETED', 'NOT_FOUND'])) {
          throw error;
        }
      }
    },
  };
}

export function overwriteRecord<Fields>(
  session: SalesforceSession,
  mapping: WriteMapping<Fields>,
  crmId: string,
  write: CrmWrite<Fields>,
): Promise<void> {
  return session.runWithMetadata(metadata =>
    patchRecord(
      session,
      mapping.getObjectName(write.fields),
      crmId,
      buildPermittedValues(mapping, write, metadata, 'updateable'),
    ),
  );
}

/** Sends only the changed fields, so a status such as "In Progress" survives an edit of the subject. */
export function updateChangedFields<Fields>(
  session: SalesforceSession,
  mapping: WriteMapping<Fields>,
  current: CrmRecord<Fields>,
  write: CrmWrite<Fields>,
): Promise<void> {
  const objectName = mapping.getObjectName(write.fields);
  const { linkedFieldNames = [] } = mapping;
  return session.runWithMetadata(async metadata => {
    const currentValues = mapping.buildValues(
      { id: write.id, fields: current.fields },
      metadata,
    );
    const newValues = mapping.buildValues(write, metadata);
    const changedNames = Object.keys(newValues).filter(
      name => !isEqual(newValues[name], currentValues[name]),
    );
    if (changedNames.length === 0) {
      return;
    }
    const permittedValues = buildPermittedValues(
      mapping,
      write,
      metadata,
      'updateable',
    );
    const forbiddenName = changedNames.find(name => !(name in permittedValues));
    if (forbiddenName) {
      throw new CrmError(
        'rejected',
        `Your Salesforce user may not change the ${forbiddenName} field.`,
      );
    }
    const sentNames =
      intersection(changedNames, linkedFieldNames).length > 0
        ? union(changedNames, linkedFieldNames)
        : changedNames;
    await patchRecord(
      session,
      objectName,
      current.crmId,
      pick(permittedValues, sentNames),
      { 'If-Unmodified-Since': current.revision },
    );
  });
}
