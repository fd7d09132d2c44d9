import { sql } from 'kysely';
import { createFakeReceipt } from '../../../dev/billing/fakeReceipts.ts';
import {
  createExpiredUser,
  getEntitlement,
  postReceipt,
} from '../../../dev/testing/billingRequests.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../dev/testing/builders.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';
import { createLogger } from '../http/createLogger.ts';

let backend;
let user;
let receipt;
let storeSubscription;

beforeAll(async () => {
  backend = await startTestBackend({ logger: createLogger('silent') });
});
afterAll(() => backend.close());

beforeEach(async () => {
  backend.storeVerifier.isAvailable = true;
  user = await createExpiredUser(backend);
  receipt = createFakeReceipt();
  await postReceipt(user, receipt);
  storeSubscription = backend.storeVerifier.subscriptions[receipt];
});
afterEach(() => user.http.delete('/account'));

async function listJobs() {
  const { rows } =
    await sql`select run_at <= now() as is_due from graphile_worker.jobs`.execute(
      backend.server.context.database,
    );
  return rows;
}

async function runJobsAfter(durationMs) {
  await backend.advanceClock(durationMs);
  await waitUntil(async () => (await listJobs()).every(job => !job.isDue));
}

it('moves renewsAt when the store has renewed', async () => {
  const firstRenewsAt = (await getEntitlement(user)).renewsAt;

  await runJobsAfter(30 * DAY_MS);

  const { renewsAt } = await getEntitlement(user);
  expect(Date.parse(renewsAt) - Date.parse(firstRenewsAt)).toBe(30 * DAY_MS);
});

it('keeps a cancelled subscription active for its paid period', async () => {
  storeSubscription.willRenew = false;

  await runJobsAfter(30 * DAY_MS - HOUR_MS);

  expect(await getEntitlement(user)).toMatchObject({
    state: 'active',
    willRenew: false,
  });
});

it('ends a cancelled subscription when it is due, before the next daily read', async () => {
  storeSubscription.willRenew = false;
  await runJobsAfter(30 * DAY_MS - HOUR_MS);

  await runJobsAfter(HOUR_MS);

  expect((await getEntitlement(user)).state).toBe('expired');
});

it('applies a refund within a day', async () => {
  backend.storeVerifier.endSubscription(receipt);

  await runJobsAfter(DAY_MS);

  expect((await getEntitlement(user)).state).toBe('expired');
});

it('resumes an ended subscription when the store collects its payment', async () => {
  backend.storeVerifier.endSubscription(receipt);
  await runJobsAfter(20 * DAY_MS);
  storeSubscription.willRenew = true;

  await runJobsAfter(DAY_MS);

  expect((await getEntitlement(user)).state).toBe('active');
});

it('stays active past renewsAt while the store is unavailable', async () => {
  backend.storeVerifier.isAvailable = false;

  await runJobsAfter(35 * DAY_MS);

  expect((await getEntitlement(user)).state).toBe('active');
});

it('reads the store again 15 minutes after an outage', async () => {
  backend.storeVerifier.endSubscription(receipt);
  backend.storeVerifier.isAvailable = false;
  await runJobsAfter(DAY_MS);
  backend.storeVerifier.isAvailable = true;

  await runJobsAfter(15 * MINUTE_MS);

  expect((await getEntitlement(user)).state).toBe('expired');
});

it.each([
  [29, 'active'],
  [30, 'expired'],
])(
  'after %i days, a subscription that the store no longer recognizes is %s',
  async (dayCount, expectedState) => {
    delete backend.storeVerifier.subscriptions[receipt];

    await runJobsAfter(dayCount * DAY_MS);

    expect((await getEntitlement(user)).state).toBe(expectedState);
  },
);

it('keeps one job for a receipt that was sent several times', async () => {
  await postReceipt(user, receipt);

  await runJobsAfter(DAY_MS);

  expect(await listJobs()).toHaveLength(1);
});

it('stops reading a subscription 60 days after it ended', async () => {
  backend.storeVerifier.endSubscription(receipt);

  await runJobsAfter(61 * DAY_MS);

  expect(await listJobs()).toEqual([]);
});
