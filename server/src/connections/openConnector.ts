import type { CrmConnector } from '../connectors/CrmConnector.ts';
import type { StoredConnection } from '../database/schema.ts';
import { decryptJson, encryptJson } from '../secrets/encryption.ts';
import type { ServerContext } from '../ServerContext.ts';
import { updateUnlessReconnected } from './connectionQueries.ts';

/** For jobs only: the connection's serial queue is what prevents concurrent token refreshes. */
export function openConnector(
  context: ServerContext,
  connection: StoredConnection,
): CrmConnector {
  const { database, encryptionKey } = context;
  return context.crmProviders[connection.crmType].createConnector({
    ...connection,
    credentials: decryptJson(encryptionKey, connection.encryptedCredentials),
    logger: context.logger.child({ connectionId: connection.id }),
    getNow: context.getNow,
    saveCredentials: credentials =>
      updateUnlessReconnected(database, connection, {
        encryptedCredentials: encryptJson(encryptionKey, credentials),
      }),
    saveMetadata: metadata =>
      updateUnlessReconnected(database, connection, { metadata }),
  });
}
