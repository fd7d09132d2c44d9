import { QUEUED_DELIVERY, type RecordFields } from '@afterdial/contracts';
import { mapValues } from 'es-toolkit';
import type { Database } from '../database/schema.ts';
import { enqueueIfQueued } from './recordJobs.ts';
import { followMerges } from './mergedContacts.ts';
import { allocateVersions } from './recordQueries.ts';
import { findCreateViolation, type RuleViolation } from './recordRules.ts';
import type { WriteTarget } from './runWrite.ts';

/** Stores a record from the app. A repeated request only makes the app pull the stored one. */
export async function acceptCreate(
  transaction: Database,
  { connection, type, id }: WriteTarget,
  newFields: RecordFields,
  updatedAt: string,
): Promise<RuleViolation | null> {
  const violation = findCreateViolation(newFields, connection.crmType);
  if (violation) {
    return violation;
  }

  const connectionId = connection.id;
  const fields = await followMerges(transaction, connectionId, newFields);
  const version = await allocateVersions(transaction, connectionId, 1);
  const record = await transaction
    .insertInto('records')
    .values(builder => ({
      ...QUEUED_DELIVERY,
      connectionId,
      id,
      type,
      version,
      fields,
      updatedAt: new Date(updatedAt),
      deleted: builder
        .exists(
          builder
            .selectFrom('deletedIds')
            .where('connectionId', '=', connectionId)
            .where('id', '=', id),
        )
        .$castTo<boolean>(),
      acceptedEdit: {
        changes: fields,
        previous: {},
        editedAt: mapValues(fields, () => updatedAt),
      },
    }))
    .onConflict(conflict =>
      conflict.columns(['connectionId', 'id']).doUpdateSet({ version }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueueIfQueued(transaction, record);
  return record.type === type
    ? null
    : { field: 'id', message: 'A record of another type has this id.' };
}
