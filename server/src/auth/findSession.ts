import { sql, type ShallowDehydrateObject } from 'kysely';
import type { Subscriber } from '../billing/entitlement.ts';
import type {
  Database,
  StoredConnection,
  StoredUser,
} from '../database/schema.ts';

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

interface SessionRow extends StoredUser {
  expiresAt: Date;
  connection: ShallowDehydrateObject<SessionConnection> | null;
  subscription: ShallowDehydrateObject<
    NonNullable<Subscriber['subscription']>
  > | null;
}

function parseJsonTime(time: string | null): Date | null {
  return time === null ? null : new Date(time);
}

/**
 * Every request runs this, so it is one statement that no query builder has to compile.
 * The subscription is the active one, or else the one that ended last.
 */
export async function findSession(
  database: Database,
  tokenHash: string,
): Promise<Session | undefined> {
  const {
    rows: [row],
  } = await sql<SessionRow>`
    select users.*, sessions.expires_at,
      (
        select json_build_object(
          'id', id, 'userId', user_id, 'crmType', crm_type, 'instanceUrl', instance_url,
          'crmUserName', crm_user_name, 'status', status, 'error', error,
          'expectedContactCount', expected_contact_count, 'isPulling', is_pulling,
          'lastSyncAt', last_sync_at, 'rateLimitedUntil', rate_limited_until
        )
        from connections where user_id = users.id
      ) as connection,
      (
        select json_build_object(
          'planId', plan_id, 'isActive', is_active, 'willRenew', will_renew, 'expiresAt', expires_at
        )
        from subscriptions where user_id = users.id
        order by is_active desc, expires_at desc limit 1
      ) as subscription
    from sessions join users on users.id = sessions.user_id
    where token_hash = ${tokenHash}
  `.execute(database);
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
