import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Subscriber } from '../billing/entitlement.ts';
import type { Database, StoredConnection } from '../database/schema.ts';

/** The part of a connection that requests need. Its credentials and large metadata are for jobs. */
export type SessionConnection = Pick<
  StoredConnection,
  | 'id'
  | 'userId'
  | 'crmType'
  | 'instanceUrl'
  | 'crmUserName'
  | 'status'
  | 'error'
  | 'expectedContactCount'
  | 'isPulling'
  | 'lastSyncAt'
  | 'rateLimitedUntil'
>;

export interface Session extends Subscriber {
  tokenHash: string;
  expiresAt: Date;
  connection: SessionConnection | undefined;
}

function parseJsonTime(time: string | null): Date | null {
  return time === null ? null : new Date(time);
}

/** Uses one statement, because every request runs it. The subscription is the active one, or else the latest. */
export async function findSession(
  database: Database,
  tokenHash: string,
): Promise<Session | undefined> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(({ selectFrom }) => [
      'sessions.expiresAt',
      selectFrom('connections')
        .select(({ ref }) =>
          jsonBuildObject({
            id: ref('id'),
            userId: ref('userId'),
            crmType: ref('crmType'),
            instanceUrl: ref('instanceUrl'),
            crmUserName: ref('crmUserName'),
            status: ref('status'),
            error: ref('error'),
            expectedContactCount: ref('expectedContactCount'),
            isPulling: ref('isPulling'),
            lastSyncAt: ref('lastSyncAt'),
            rateLimitedUntil: ref('rateLimitedUntil'),
          }).as('connection'),
        )
        .whereRef('userId', '=', 'users.id')
        .as('connection'),
      selectFrom('subscriptions')
        .select(({ ref }) =>
          jsonBuildObject({
            planId: ref('planId'),
            isActive: ref('isActive'),
            willRenew: ref('willRenew'),
            expiresAt: ref('expiresAt'),
          }).as('subscription'),
        )
        .whereRef('userId', '=', 'users.id')
        .orderBy('isActive', 'desc')
        .orderBy('expiresAt', 'desc')
        .limit(1)
        .as('subscription'),
    ])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }

  const { expiresAt, connection, subscription, ...user } = row;
  return {
    tokenHash,
    expiresAt,
    user,
    connection: connection
      ? {
          ...connection,
          lastSyncAt: parseJsonTime(connection.lastSyncAt),
          rateLimitedUntil: parseJsonTime(connection.rateLimitedUntil),
        }
      : undefined,
    subscription: subscription
      ? { ...subscription, expiresAt: new Date(subscription.expiresAt) }
      : undefined,
  };
}
