import type { ConnectRequest, ConnectResponse } from '@afterdial/contracts';
import type { Session } from '../auth/findSession.ts';
import type { ServerContext } from '../ServerContext.ts';
import { buildConnectResponse } from './buildConnectResponse.ts';
import { limitRejectedLogons } from './limitRejectedLogons.ts';
import { saveConnection } from './saveConnection.ts';
import { testGrant } from './testGrant.ts';

/** Signs in to an on-premises server, tests the grant and saves it. */
export async function connectWithPassword(
  context: ServerContext,
  session: Session,
  request: Extract<ConnectRequest, { crmType: 'dynOnPrem' }>,
): Promise<ConnectResponse> {
  const grant = await limitRejectedLogons(context, request.login, () =>
    context.crmProviders.dynOnPrem.signIn(request.login),
  );
  const connection = await saveConnection(
    context,
    session.user.id,
    request,
    await testGrant(context, request, grant),
  );
  return buildConnectResponse(context, session, connection);
}
