import { z } from 'zod';
import { CrmError } from '../CrmError.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { isRejection } from './classifyDynamicsError.ts';
import type { ODataClient } from './createODataClient.ts';
import { maxLengthsSchema } from './fetchMaxLengths.ts';
import {
  buildIdCondition,
  buildQueryPath,
  type RowReference,
  type RowValues,
} from './odata.ts';
import type { TableName } from './tables.ts';

export const pulledTableNameSchema = z.enum([
  'account',
  'contact',
  'lead',
  'task',
  'appointment',
]);
export type PulledTableName = z.infer<typeof pulledTableNameSchema>;

const reopenedRowSchema = z.object({
  row: z.custom<RowReference>(),
  closedState: z.custom<RowValues>(),
});
export type ReopenedRow = z.infer<typeof reopenedRowSchema>;

export const metadataSchema = z.object({
  loadedAt: z.string(),
  /** Lacks a table that is not installed, as "lead" can be, or that the user may not read. */
  readableTableNames: z.array(pulledTableNameSchema),
  /** False where the server refuses the filter that finds invitations. */
  canFilterByParty: z.boolean(),
  /** By table name. A table is added before the first write to it. */
  maxLengths: z.record(z.string(), maxLengthsSchema),
  /** The activities that an unfinished edit may have left open. Absent until the first is added. */
  reopenedRows: z.array(reopenedRowSchema).optional(),
});
export type Metadata = z.infer<typeof metadataSchema>;

/** Matches the appointments in which the user takes part in any role. */
export function buildPartyCondition(crmUserId: string): string {
  return `appointment_activity_parties/any(p:${buildIdCondition('p/_partyid_value', [crmUserId])})`;
}

async function isQueryAccepted(
  client: ODataClient,
  tableName: TableName,
  conditions: string[] = [],
): Promise<boolean> {
  try {
    await client.fetchPage(
      tableName,
      buildQueryPath({ tableName, columns: [], conditions }),
      1,
    );
    return true;
  } catch (error) {
    if (isRejection(error)) {
      return false;
    }
    throw error;
  }
}

export async function fetchMetadata(
  client: ODataClient,
  { crmUserId, getNow }: CrmConnectorContext,
): Promise<Metadata> {
  const readableTableNames: PulledTableName[] = [];
  for (const tableName of pulledTableNameSchema.options) {
    if (await isQueryAccepted(client, tableName)) {
      readableTableNames.push(tableName);
    }
  }
  // One privilege covers all activity tables.
  if (!readableTableNames.includes('task')) {
    throw new CrmError(
      'connection',
      'Your Dynamics 365 user can’t use activities. Your Dynamics 365 administrator can grant that.',
    );
  }
  return {
    loadedAt: getNow().toISOString(),
    readableTableNames,
    canFilterByParty: await isQueryAccepted(client, 'appointment', [
      buildPartyCondition(crmUserId),
    ]),
    maxLengths: {},
  };
}
