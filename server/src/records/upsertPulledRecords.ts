import { sql } from 'kysely';
import type { Database, StoredRecord } from '../database/schema.ts';
import { allocateVersions } from './recordQueries.ts';

export type PulledRecord = Pick<
  StoredRecord,
  'id' | 'type' | 'crmId' | 'fields' | 'updatedAt' | 'deleted' | 'mergedIntoId'
>;

/**
 * Writes `records` in one statement, each with a new version. Their delivery state is unchanged,
 * and the `updateAttempt` of a completed update is dropped because it no longer describes the CRM.
 */
export async function upsertPulledRecords(
  transaction: Database,
  connectionId: string,
  records: PulledRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const firstVersion = await allocateVersions(
    transaction,
    connectionId,
    records.length,
  );
  const rows = records.map((record, index) => ({
    ...record,
    version: firstVersion + index,
  }));
  await sql`
    insert into records (
      connection_id, log_state, attempts,
      id, type, version, crm_id, fields, updated_at, deleted, merged_into_id
    )
    select ${connectionId}, 'logged', 0, pulled.*
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as pulled (
      id uuid, type text, version bigint, "crmId" text, fields jsonb,
      "updatedAt" timestamptz, deleted boolean, "mergedIntoId" uuid
    )
    on conflict (connection_id, id) do update set
      version = excluded.version,
      fields = excluded.fields,
      updated_at = excluded.updated_at,
      deleted = excluded.deleted,
      merged_into_id = excluded.merged_into_id,
      update_attempt = case when records.unsent_edit is not null then records.update_attempt end
  `.execute(transaction);
}
