import { idSchema, type StoreName } from '@afterdial/contracts';
import {
  addDays,
  addHours,
  addMinutes,
  clamp,
  differenceInMilliseconds,
} from 'date-fns';
import { sql } from 'kysely';
import { enqueueJob } from '../database/enqueueJob.ts';
import type { Database, StoredSubscription } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';
import type { StoreSubscription } from './StoreVerifier.ts';

export const MIN_REFRESH_INTERVAL_MINUTES = 15;
const MAX_REFRESH_INTERVAL_HOURS = 24;
/** How long both stores can still collect a failed renewal. */
const PAYMENT_RECOVERY_DAYS = 60;

async function findExistingUserId(
  database: Database,
  buyerId: string | null,
): Promise<string | undefined> {
  const userId = idSchema.safeParse(buyerId).data;
  if (!userId) {
    return undefined;
  }
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.id;
}

async function scheduleRefresh(
  transaction: Database,
  { id, revision, isActive, expiresAt }: StoredSubscription,
  now: Date,
): Promise<void> {
  if (!isActive && now > addDays(expiresAt, PAYMENT_RECOVERY_DAYS)) {
    return;
  }
  const start = addMinutes(now, MIN_REFRESH_INTERVAL_MINUTES);
  const end = addHours(now, MAX_REFRESH_INTERVAL_HOURS);
  const refreshAt = isActive ? clamp(expiresAt, { start, end }) : end;
  await enqueueJob(
    transaction,
    'refreshSubscription',
    { subscriptionId: id, revision },
    differenceInMilliseconds(refreshAt, now),
  );
}

/**
 * Stores a store's answer and schedules the next read. A subscription belongs to its buyer. Where
 * the buyer has no account it keeps its owner, and one without an owner goes to `claimantId`.
 */
export function saveSubscription(
  context: ServerContext,
  store: StoreName,
  { buyerId, replacedStoreId, ...values }: StoreSubscription,
  claimantId: string,
): Promise<StoredSubscription> {
  return context.database.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('subscriptions')
      .where('store', '=', store)
      .where('storeId', '=', replacedStoreId)
      .execute();
    const userId = await findExistingUserId(transaction, buyerId);
    const subscription = await transaction
      .insertInto('subscriptions')
      .values({ ...values, store, userId: userId ?? claimantId })
      .onConflict(conflict =>
        conflict.columns(['store', 'storeId']).doUpdateSet({
          ...values,
          userId: userId ?? sql`subscriptions.user_id`,
          revision: sql`subscriptions.revision + 1`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await scheduleRefresh(transaction, subscription, context.getNow());
    return subscription;
  });
}
