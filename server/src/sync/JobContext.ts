import { CRM_NAMES } from '@afterdial/contracts';
import { addSeconds } from 'date-fns';
import { updateUnlessReconnected } from '../connections/connectionQueries.ts';
import type { CrmConnector } from '../connectors/CrmConnector.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { StoredConnection } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';

/** The context of a job in a connection's serial queue. */
export interface JobContext extends ServerContext {
  connection: StoredConnection;
  connector: CrmConnector;
}

/** Classifies a job's failure and stores what it means for the whole connection. */
export async function recordConnectionFailure(
  { database, logger, getNow }: ServerContext,
  connection: StoredConnection,
  error: unknown,
): Promise<CrmError> {
  if (!(error instanceof CrmError)) {
    logger.error(
      { err: error, connectionId: connection.id },
      'Unclassified job failure',
    );
    return new CrmError(
      'transient',
      `${CRM_NAMES[connection.crmType]} sent an unexpected response.`,
    );
  }
  logger.info(
    { connectionId: connection.id, kind: error.kind },
    'CRM request failed',
  );
  if (error.kind === 'needsReauth' || error.kind === 'connection') {
    const status = error.kind === 'needsReauth' ? 'needsReauth' : 'error';
    await updateUnlessReconnected(database, connection, {
      status,
      error: error.message,
    });
  }
  if (error.kind === 'rateLimited') {
    await updateUnlessReconnected(database, connection, {
      rateLimitedUntil: addSeconds(getNow(), error.retryAfterSec),
    });
  }
  return error;
}
