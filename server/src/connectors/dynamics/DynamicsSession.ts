import { differenceInHours } from 'date-fns';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { isApiError, isRejection } from './classifyDynamicsError.ts';
import { createODataClient, type ODataClient } from './createODataClient.ts';
import type { DynamicsTransport } from './DynamicsTransport.ts';
import { fetchMaxLengths, type MaxLengths } from './fetchMaxLengths.ts';
import { TextTooLongError } from './fitTexts.ts';
import {
  fetchMetadata,
  metadataSchema,
  type Metadata,
  type ReopenedRow,
} from './metadata.ts';
import type { TableName } from './tables.ts';

/** No request reveals that a privilege was granted, so it takes effect only after this time. */
const METADATA_LIFETIME_HOURS = 1;

export interface DynamicsSession {
  context: CrmConnectorContext;
  client: ODataClient;
  reloadMetadata(): Promise<Metadata>;
  /** Runs a read, and once more with new metadata if it is refused, as after a change of role. */
  runWithMetadata<Result>(
    read: (metadata: Metadata) => Promise<Result>,
  ): Promise<Result>;
  /** Runs a write, and once more with the table's current limits if a text is too long. */
  runWithMaxLengths(
    tableName: TableName,
    write: (maxLengths: MaxLengths) => Promise<void>,
  ): Promise<void>;
  getReopenedRows(): ReopenedRow[];
  saveReopenedRows(reopenedRows: ReopenedRow[]): Promise<void>;
}

export function createDynamicsSession(
  transport: DynamicsTransport,
  context: CrmConnectorContext,
): DynamicsSession {
  const client = createODataClient(transport);
  let metadata = metadataSchema.safeParse(context.metadata).data;

  async function saveMetadata(newMetadata: Metadata): Promise<Metadata> {
    metadata = newMetadata;
    await context.saveMetadata(newMetadata);
    return newMetadata;
  }

  async function reloadMetadata(): Promise<Metadata> {
    return saveMetadata({
      ...(await fetchMetadata(client, context)),
      reopenedRows: metadata?.reopenedRows,
    });
  }

  async function getMetadata(): Promise<Metadata> {
    return metadata &&
      differenceInHours(context.getNow(), metadata.loadedAt) <
        METADATA_LIFETIME_HOURS
      ? metadata
      : reloadMetadata();
  }

  async function reloadMaxLengths(tableName: TableName): Promise<MaxLengths> {
    const currentMetadata = await getMetadata();
    const maxLengths = await fetchMaxLengths(client, tableName);
    await saveMetadata({
      ...currentMetadata,
      maxLengths: { ...currentMetadata.maxLengths, [tableName]: maxLengths },
    });
    return maxLengths;
  }

  return {
    context,
    client,
    reloadMetadata,
    async runWithMetadata(read) {
      try {
        return await read(await getMetadata());
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
        return read(await reloadMetadata());
      }
    },
    async runWithMaxLengths(tableName, write) {
      try {
        await write(
          metadata?.maxLengths[tableName] ??
            (await reloadMaxLengths(tableName)),
        );
      } catch (error) {
        const isTooLong =
          error instanceof TextTooLongError || isApiError(error, 'textTooLong');
        if (!isTooLong) {
          throw error;
        }
        await write(await reloadMaxLengths(tableName));
      }
    },
    getReopenedRows: () => metadata?.reopenedRows ?? [],
    async saveReopenedRows(reopenedRows) {
      await saveMetadata({ ...(await getMetadata()), reopenedRows });
    },
  };
}
