import { sql, type SelectQueryBuilder } from 'kysely';
import type {
  Database,
  DatabaseSchema,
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

/** Starts a query that is limited to one connection, and so to one user. */
export function selectRecords(
  database: Database,
  connectionId: string,
): SelectQueryBuilder<DatabaseSchema, 'records', TypedStoredRecord> {
  return database
    .selectFrom('records')
    .selectAll()
    .where('connectionId', '=', connectionId)
    .$castTo<TypedStoredRecord>();
}

export function findRecord(
  database: Database,
  { connectionId, id }: RecordKey,
): Promise<TypedStoredRecord | undefined> {
  return selectRecords(database, connectionId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function findRecordsByCrmId(
  database: Database,
  connectionId: string,
  crmIds: string[],
): Promise<Map<string | null, StoredRecord>> {
  const records = await selectRecords(database, connectionId)
    .where('crmId', '=', sql<string>`any(${crmIds})`)
    .execute();
  return new Map(records.map(record => [record.crmId, record]));
}

/** Lists the records whose create was sent to the CRM and has not succeeded. */
export function listInterruptedCreates(
  database: Database,
  connectionId: string,
): Promise<StoredRecord[]> {
  return selectRecords(database, connectionId)
    .where('logState', '<>', 'logged')
    .where('createAttempt', 'is not', null)
    .execute();
}

/** Lists the records whose `contactId` is `id`. */
export function listDependentRecords(
  database: Database,
  { connectionId, id }: RecordKey,
): Promise<StoredRecord[]> {
  return selectRecords(database, connectionId)
    .where(sql`fields ->> 'contactId'`, '=', id)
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
