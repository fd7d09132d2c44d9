import type { ConnectRequest } from '@afterdial/contracts';
import { sql } from 'kysely';
import type { StoredConnection } from '../database/schema.ts';
import { encryptJson } from '../secrets/encryption.ts';
import type { ServerContext } from '../ServerContext.ts';
import { requestPull, resumeWrites } from './connectionJobs.ts';
import { deleteConnection } from './deleteConnection.ts';
import type { TestedGrant } from './testGrant.ts';

/**
 * Stores `grant` as the user's connection and starts its work. The same organization and CRM user
 * keep their connection id and queue. Returns null when another would be replaced unconfirmed.
 */
export function saveConnection(
  context: ServerContext,
  userId: string,
  request: ConnectRequest,
  { credentials, ...grant }: TestedGrant,
): Promise<StoredConnection | null> {
  const values = {
    ...grant,
    crmType: request.crmType,
    regionCode: request.regionCode,
    timeZone: request.timeZone,
    encryptedCredentials: encryptJson(context.encryptionKey, credentials),
    status: 'connected',
    error: null,
  } as const;

  return context.database.transaction().execute(async transaction => {
    // Serializes concurrent connects of one user, who may have no connection row to lock.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    const previous = await transaction
      .selectFrom('connections')
      .selectAll()
      .where('userId', '=', userId)
      .executeTakeFirst();
    const isReplacement =
      previous &&
      (previous.crmType !== request.crmType ||
        previous.organizationId !== grant.organizationId ||
        previous.crmUserId !== grant.crmUserId);
    if (isReplacement) {
      if (!request.isReplacementConfirmed) {
        return null;
      }
      await deleteConnection(transaction, userId);
    }

    const connection = await transaction
      .insertInto('connections')
      .values({ ...values, userId })
      .onConflict(conflict =>
        conflict.column('userId').doUpdateSet({
          ...values,
          // A reconnect during travel must not change how stored numbers and dates are read.
          regionCode: undefined,
          timeZone: undefined,
          // Replaces the cached schema and keeps the keys that describe unfinished writes.
          metadata: sql`connections.metadata || excluded.metadata`,
          credentialsRevision: sql`connections.credentials_revision + 1`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await resumeWrites(transaction, connection.id);
    await requestPull(transaction, connection.id);
    return connection;
  });
}
