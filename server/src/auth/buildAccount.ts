import { DEFAULT_USER_SETTINGS, type Account } from '@afterdial/contracts';
import { pick } from 'es-toolkit';
import { getEntitlement } from '../billing/entitlement.ts';
import type { Session } from './findSession.ts';

/** Returns the part of a session that the app receives. Credentials never leave the server. */
export function buildAccount(
  { user, connection, subscription }: Session,
  now: Date,
): Account {
  return {
    user: {
      id: user.id,
      authProviderId: user.email,
      crmType: connection?.crmType ?? null,
      crmConnectionId: connection?.id ?? null,
      createdAt: user.createdAt.toISOString(),
      settings: { ...DEFAULT_USER_SETTINGS, ...user.settings },
    },
    connection: connection
      ? {
          ...pick(connection, [
            'id',
            'userId',
            'crmType',
            'instanceUrl',
            'crmUserName',
            'status',
            'error',
            'expectedContactCount',
          ]),
          lastSyncAt: connection.lastSyncAt?.toISOString() ?? null,
        }
      : null,
    entitlement: getEntitlement({ user, subscription }, now),
    serverTime: now.toISOString(),
  };
}
