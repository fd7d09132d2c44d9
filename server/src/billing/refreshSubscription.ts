import { minutesToMilliseconds } from 'date-fns';
import { withTimeout } from 'es-toolkit';
import { enqueueJob, type JobPayloads } from '../database/enqueueJob.ts';
import type { StoredSubscription } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';
import { STORE_TIMEOUT_MS, type StoreSubscription } from './StoreVerifier.ts';
import {
  MIN_REFRESH_INTERVAL_MINUTES,
  saveSubscription,
} from './saveSubscription.ts';

/** A subscription that its store no longer recognizes ends with the period that was paid for. */
async function readFromStore(
  context: ServerContext,
  { store, storeId, planId, isActive, expiresAt }: StoredSubscription,
): Promise<StoreSubscription> {
  const storeSubscription = await withTimeout(
    () => context.storeVerifiers[store].readSubscription(storeId),
    STORE_TIMEOUT_MS,
  );
  return (
    storeSubscription ?? {
      storeId,
      planId,
      buyerId: null,
      isActive: isActive && context.getNow() < expiresAt,
      expiresAt,
      willRenew: false,
      replacedStoreId: null,
    }
  );
}

/** Reads a subscription from its store again. Without an answer it stays as it is, so an outage locks nobody out. */
export async function refreshSubscription(
  context: ServerContext,
  payload: JobPayloads['refreshSubscription'],
): Promise<void> {
  const subscription = await context.database
    .selectFrom('subscriptions')
    .selectAll()
    .where('id', '=', payload.subscriptionId)
    .where('revision', '=', payload.revision)
    .executeTakeFirst();
  if (!subscription) {
    return;
  }
  const { store, userId } = subscription;
  try {
    await saveSubscription(
      context,
      store,
      await readFromStore(context, subscription),
      userId,
    );
  } catch (error) {
    context.logger.error({ err: error, store }, 'Subscription refresh failed');
    await enqueueJob(
      context.database,
      'refreshSubscription',
      payload,
      minutesToMilliseconds(MIN_REFRESH_INTERVAL_MINUTES),
    );
  }
}
