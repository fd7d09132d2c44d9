import { intersection, isEqual, pick, union } from 'es-toolkit';
import { z } from 'zod';
import type { CrmRecord, CrmRecordWriter, CrmWrite } from '../CrmConnector.ts';
import { CrmRecordDeletedError } from '../CrmRecordDeletedError.ts';
import { hasErrorCode, SalesforceApiError } from './classifySalesforceError.ts';
import { API_ROOT } from './createRestClient.ts';
import { findCreatedIds } from './findCreatedIds.ts';
import type { Metadata, ObjectName } from './metadata.ts';
import type { WriteMapping } from './RecordMapping.ts';
import { sendWithCurrentPerson } from './replacedPeople.ts';
import type { SalesforceSession } from './SalesforceSession.ts';
import type { FieldValues } from './soql.ts';

const RECORD_DELETED_CODES = ['ENTITY_IS_DELETED', 'NOT_FOUND'];

// Assignment rules could move a lead out of its creator's view.
const WRITE_HEADERS = { 'Sforce-Auto-Assign': 'FALSE' };

// Without it, a duplicate rule that only warns refuses every edit of a person who has a duplicate.
const UPDATE_HEADERS = {
  ...WRITE_HEADERS,
  'Sforce-Duplicate-Rule-Header': 'allowSave=true',
};

const createResponseSchema = z.object({ id: z.string() });

/**
 * Returns the values of `write` without the fields that the user may not set. Its errors carry
 * Salesforce's codes, so `runWithMetadata` checks whether access has been granted meanwhile.
 */
function buildPermittedValues<Fields>(
  mapping: WriteMapping<Fields>,
  write: Omit<CrmWrite<Fields>, 'contactKind'>,
  metadata: Metadata,
  permission: 'createable' | 'updateable',
  essentialNames = mapping.getEssentialFieldNames?.(write.fields) ?? [],
): FieldValues {
  const objectName = mapping.getObjectName(write.fields);
  const permittedNames = metadata.objects[objectName]?.[permission] ?? [];
  if (permittedNames.length === 0) {
    throw new SalesforceApiError(
      'INVALID_TYPE',
      'rejected',
      `Your Salesforce user may not save ${objectName.toLowerCase()}s. Your Salesforce administrator can allow it.`,
    );
  }
  const forbiddenName = essentialNames.find(
    name => !permittedNames.includes(name),
  );
  if (forbiddenName) {
    throw new SalesforceApiError(
      'INVALID_FIELD_FOR_INSERT_UPDATE',
      'rejected',
      `Your Salesforce user may not change the ${forbiddenName} field. Your Salesforce administrator can allow it.`,
    );
  }
  return pick(mapping.buildValues(write, metadata), permittedNames);
}

async function patchRecord(
  { client }: SalesforceSession,
  objectName: ObjectName,
  crmId: string,
  values: FieldValues,
  headers: Record<string, string> = {},
): Promise<void> {
  try {
    await sendWithCurrentPerson(client, values, body =>
      client.sendRequest({
        method: 'PATCH',
        path: `${API_ROOT}/sobjects/${objectName}/${crmId}`,
        body,
        headers: { ...UPDATE_HEADERS, ...headers },
      }),
    );
  } catch (error) {
    throw hasErrorCode(error, RECORD_DELETED_CODES)
      ? new CrmRecordDeletedError('Salesforce')
      : error;
  }
}

export function createRecordWriter<Fields>(
  session: SalesforceSession,
  mapping: WriteMapping<Fields>,
): CrmRecordWriter<Fields> {
  return {
    create: write =>
      session.runWithMetadata(async metadata => {
        const response = await sendWithCurrentPerson(
          session.client,
          buildPermittedValues(mapping, write, metadata, 'createable'),
          body =>
            session.client.sendRequest({
              method: 'POST',
              path: `${API_ROOT}/sobjects/${mapping.getObjectName(write.fields)}`,
              body,
              headers: WRITE_HEADERS,
            }),
        );
        return createResponseSchema.parse(response.body).id;
      }),

    recoverCreate: (write, firstSentAt) =>
      session.runWithMetadata(async metadata => {
        const objectName = mapping.getObjectName(write.fields);
        const createableNames = metadata.objects[objectName]?.createable ?? [];
        if (createableNames.length === 0) {
          return [];
        }
        const values = pick(
          mapping.buildValues(write, metadata),
          createableNames,
        );
        const identifyingValues = pick(
          values,
          values.CallObject ? ['CallObject'] : mapping.identifyingFieldNames,
        );
        return findCreatedIds(
          session,
          objectName,
          identifyingValues,
          firstSentAt,
        );
      }),

    async delete(crmId, fields) {
      try {
        await session.client.sendRequest({
          method: 'DELETE',
          path: `${API_ROOT}/sobjects/${mapping.getObjectName(fields)}/${crmId}`,
        });
      } catch (error) {
        if (!hasErrorCode(error, RECORD_DELETED_CODES)) {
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
      changedNames,
    );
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
