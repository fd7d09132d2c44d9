import type { ConnectResponse } from '@afterdial/contracts';
import { buildAccount } from '../auth/buildAccount.ts';
import type { Session, SessionConnection } from '../auth/findSession.ts';
import type { ServerContext } from '../ServerContext.ts';

/** `connection` is the result of `saveConnection`. */
export function buildConnectResponse(
  context: ServerContext,
  session: Session,
  connection: SessionConnection | null,
): ConnectResponse {
  if (!connection) {
    return { status: 'needsConfirmation' };
  }
  return {
    status: 'connected',
    account: buildAccount({ ...session, connection }, context.getNow()),
  };
}
