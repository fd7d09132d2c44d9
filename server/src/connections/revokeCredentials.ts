import type { JobPayloads } from '../database/enqueueJob.ts';
import { decryptJson } from '../secrets/encryption.ts';
import type { ServerContext } from '../ServerContext.ts';

/** Tries once: a retried job would keep the credentials in the database after their deletion. */
export async function revokeCredentials(
  context: ServerContext,
  {
    connectionId,
    crmType,
    encryptedCredentials,
  }: JobPayloads['revokeCredentials'],
): Promise<void> {
  try {
    await context.crmProviders[crmType].revokeCredentials(
      decryptJson(context.encryptionKey, encryptedCredentials),
    );
  } catch (error) {
    context.logger.warn(
      { err: error, connectionId },
      'Credential revocation failed',
    );
  }
}
