import { CRM_NAMES } from '@afterdial/contracts';
import { addSeconds } from 'date-fns';
import {
  findConnection,
  updateUnlessReconnected,
} from '../connections/connectionQueries.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { StoredConnection } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';

/**
 * Classifies a job's failure and stores what it means for the whole connection.
 * Returns null when the connection was deleted during the job.
 */
export async function storeConnectionFailure(
  { database, logger, getNow }: ServerContext,
  connection: StoredConnection,
  error: unknown,
): Promise<CrmError | null> {
  const connectionId = connection.id;
  if (!(await findConnection(database, connectionId))) {
    return null;
  }
  if (!(error instanceof CrmError)) {
    logger.error({ err: error, connectionId }, 'Unclassified job failure');
    return new CrmError(
      'transient',
      `${CRM_NAMES[connection.crmType]} sent an unexpected response.`,
    );
  }

  logger.info({ connectionId, kind: error.kind }, 'CRM request failed');
  if (error.kind === 'needsReauth' || error.kind === 'connection') {
    await updateUnlessReconnected(database, connection, {
      status: error.kind === 'needsReauth' ? 'needsReauth' : 'error',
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
