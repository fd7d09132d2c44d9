import type { ConnectRequest } from '@afterdial/contracts';
import { z } from 'zod';
import type { CrmGrant } from '../connectors/CrmProvider.ts';
import type { ServerContext } from '../ServerContext.ts';

export const testedGrantSchema = z.object({
  instanceUrl: z.string(),
  organizationId: z.string(),
  crmUserId: z.string(),
  crmUserName: z.string(),
  credentials: z.unknown(),
  metadata: z.custom<object>().nullable(),
});
export type TestedGrant = z.infer<typeof testedGrantSchema>;

/** Runs the connection test on a grant that is not stored yet. Throws a CrmError when it fails. */
export async function testGrant(
  context: ServerContext,
  request: ConnectRequest,
  grant: CrmGrant,
): Promise<TestedGrant> {
  let { credentials } = grant;
  let metadata: object | null = null;
  const connector = context.crmProviders[request.crmType].createConnector({
    ...grant,
    metadata,
    regionCode: request.regionCode,
    timeZone: request.timeZone,
    logger: context.logger,
    getNow: context.getNow,
    async saveCredentials(newCredentials) {
      credentials = newCredentials;
    },
    async saveMetadata(newMetadata) {
      metadata = newMetadata;
    },
  });
  const { crmUserName } = await connector.testConnection();
  return { ...grant, crmUserName, credentials, metadata };
}
