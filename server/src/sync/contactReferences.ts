import { CRM_NAMES, getContactId } from '@afterdial/contracts';
import { v5 as uuidv5 } from 'uuid';
import type { CrmWrite } from '../connectors/CrmConnector.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { StoredRecord } from '../database/schema.ts';
import { findMergedContact } from '../records/mergedContacts.ts';
import { findRecord } from '../records/recordQueries.ts';
import type { JobContext } from './JobContext.ts';

/** Thrown for a write that refers to a lead not yet in the CRM. That lead's job enqueues it again. */
export class LeadNotCreatedError extends Error {}

/** Returns the app's id of a pulled record. It is derived, so a task can name a person not yet pulled. */
export function deriveAppId(connectionId: string, crmId: string): string {
  return uuidv5(crmId, connectionId);
}

export function getAppId(
  connectionId: string,
  crmId: string,
  recordsByCrmId: Map<string | null, StoredRecord>,
): string {
  return recordsByCrmId.get(crmId)?.id ?? deriveAppId(connectionId, crmId);
}

/** Replaces the CRM's id in `crmFields.contactId` with the app's. */
export function convertToAppFields<Fields extends object>(
  connectionId: string,
  crmFields: Fields,
  recordsByCrmId: Map<string | null, StoredRecord>,
): Fields {
  const contactCrmId = getContactId(crmFields);
  return contactCrmId
    ? {
        ...crmFields,
        contactId: getAppId(connectionId, contactCrmId, recordsByCrmId),
      }
    : crmFields;
}

/** Replaces the app's id in `fields.contactId` with the CRM's. */
export async function convertToCrmWrite<Fields extends object>(
  { database, connection }: JobContext,
  id: string,
  fields: Fields,
): Promise<CrmWrite<Fields>> {
  const contactId = getContactId(fields);
  if (!contactId) {
    return { id, fields, contactKind: null };
  }

  const key = { connectionId: connection.id, id: contactId };
  // The replacement of a merged contact may not have been pulled. The connector follows the merge.
  const contact =
    (await findRecord(database, key)) ??
    (await findMergedContact(database, key));
  if (contact?.type !== 'contact' || (contact.deleted && !contact.crmId)) {
    throw new CrmError(
      'rejected',
      `This contact isn’t in ${CRM_NAMES[connection.crmType]}. Choose another contact.`,
    );
  }
  if (!contact.crmId) {
    throw new LeadNotCreatedError(`Lead ${contact.id} has no crmId`);
  }
  return {
    id,
    fields: { ...fields, contactId: contact.crmId },
    contactKind: contact.fields.crmKind,
  };
}
