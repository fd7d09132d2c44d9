import { sql } from 'kysely';
import type {
  Database,
  StoredRecord,
  TypedStoredRecord,
} from '../database/schema.ts';

export interface RecordKey {
  connectionId: string;
  id: string;
}

/**
 * Reserves `versionCount` versions and returns the first. The connection's row stays locked until
 * `transaction` ends, so versions commit in order and no other writer changes its records meanwhile.
 */
export async function allocateVersions(
  transaction: Database,
  connectionId: string,
  versionCount: number,
): Promise<number> {
  const { lastVersion } = await transaction
    .updateTable('connections')
    .set({ lastVersion: sql`last_version + ${versionCount}` })
    .where('id', '=', connectionId)
    .returning('lastVersion')
    .executeTakeFirstOrThrow();
  return lastVersion - versionCount + 1;
}

/** Takes the lock of `allocateVersions` without a version. Returns false when the connection was deleted. */
export async function lockRecords(
  transaction: Database,
  connectionId: string,
): Promise<boolean> {
  const connection = await transaction
    .selectFrom('connections')
    .select('id')
    .where('id', '=', connectionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return connection !== undefined;
}

export function findRecord(
  database: Database,
  { connectionId, id }: RecordKey,
): Promise<TypedStoredRecord | undefined> {
  return database
    .selectFrom('records')
    .selectAll()
    .where('connectionId', '=', connectionId)
    .where('id', '=', id)
    .$castTo<TypedStoredRecord>()
    .executeTakeFirst();
}

export async function findRecordsByCrmId(
  database: Database,
  connectionId: string,
  crmIds: string[],
): Promise<Map<string | null, StoredRecord>> {
  const records = await database
    .selectFrom('records')
    .selectAll()
    .where('connectionId', '=', connectionId)
    .where('crmId', '=', sql<string>`any(${crmIds})`)
    .execute();
  return new Map(records.map(record => [record.crmId, record]));
}

/** Lists the records whose create was sent to the CRM and has not succeeded. */
export async function listUnfinishedCreateIds(
  database: Database,
  connectionId: string,
): Promise<Set<string>> {
  const records = await database
    .selectFrom('records')
    .select('id')
    .where('connectionId', '=', connectionId)
    .where('logState', '<>', 'logged')
    .where('createAttempt', 'is not', null)
    .execute();
  return new Set(records.map(record => record.id));
}

export function listRecordsByContactId(
  database: Database,
  connectionId: string,
  contactId: string,
): Promise<StoredRecord[]> {
  return database
    .selectFrom('records')
    .selectAll()
    .where('connectionId', '=', connectionId)
    .where(sql`fields ->> 'contactId'`, '=', contactId)
    .orderBy('version')
    .execute();
}

/** Sets `values` without a new version, so the app is not told. */
export async function setRecordValues(
  database: Database,
  { connectionId, id }: RecordKey,
  values: Partial<StoredRecord>,
): Promise<void> {
  await database
    .updateTable('records')
    .set(values)
    .where('connectionId', '=', connectionId)
    .where('id', '=', id)
    .execute();
}

/** Changes a record from its current state and returns it with a new version, so the app pulls it again. */
export async function updateRecord(
  transaction: Database,
  key: RecordKey,
  getNewValues: (record: StoredRecord) => Partial<StoredRecord>,
): Promise<StoredRecord> {
  const version = await allocateVersions(transaction, key.connectionId, 1);
  const record = await findRecord(transaction, key);
  if (!record) {
    throw new Error(`No record has the id "${key.id}"`);
  }
  const values = { ...getNewValues(record), version };
  await setRecordValues(transaction, key, values);
  return { ...record, ...values };
}
