import { differenceInHours } from 'date-fns';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { hasErrorCode } from './classifySalesforceError.ts';
import { createRestClient, type RestClient } from './createRestClient.ts';
import { fetchMetadata, metadataSchema, type Metadata } from './metadata.ts';
import type { SalesforceApp } from './oauth.ts';

const METADATA_LIFETIME_HOURS = 24;
const OUTDATED_METADATA_CODES = [
  'INVALID_FIELD',
  'INVALID_FIELD_FOR_INSERT_UPDATE',
  'INVALID_OR_NULL_FOR_RESTRICTED_PICKLIST',
  'INVALID_TYPE',
  // The answer to a create of an object that has become hidden.
  'NOT_FOUND',
];

export interface SalesforceSession {
  context: CrmConnectorContext;
  client: RestClient;
  reloadMetadata(): Promise<Metadata>;
  reloadExpiredMetadata(): Promise<void>;
  /** Runs `operation`, and once more with new metadata if an administrator has changed the schema. */
  runWithMetadata<Result>(
    operation: (metadata: Metadata) => Promise<Result>,
  ): Promise<Result>;
}

export function createSalesforceSession(
  app: SalesforceApp,
  context: CrmConnectorContext,
): SalesforceSession {
  const client = createRestClient(app, context);
  let metadata = metadataSchema.safeParse(context.metadata).data;

  async function reloadMetadata(): Promise<Metadata> {
    metadata = await fetchMetadata(client, context.crmUserId, context.getNow());
    await context.saveMetadata(metadata);
    return metadata;
  }

  return {
    context,
    client,
    reloadMetadata,
    async reloadExpiredMetadata() {
      if (
        metadata &&
        differenceInHours(context.getNow(), metadata.loadedAt) >=
          METADATA_LIFETIME_HOURS
      ) {
        await reloadMetadata();
      }
    },
    async runWithMetadata(operation) {
      try {
        return await operation(metadata ?? (await reloadMetadata()));
      } catch (error) {
        if (!hasErrorCode(error, OUTDATED_METADATA_CODES)) {
          throw error;
        }
        return operation(await reloadMetadata());
      }
    },
  };
}
