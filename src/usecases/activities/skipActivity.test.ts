import { buildContact, HOUR_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listActivities } from '../../repositories/activityRepository';
import { runBackgroundTask } from '../app/runBackgroundTask';
import { skipActivity, unskipActivity } from './skipActivity';

const phone = '+12025550142';
let testApp;
let call;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
  call = await captureTestCall(testApp, { phone });
});

async function wakeAfterOneHour() {
  testApp.clock.advance(HOUR_MS);
  await runBackgroundTask(testApp.dependencies);
}

it('never sends a skipped call', async () => {
  await skipActivity(testApp.dependencies, call.id);

  await wakeAfterOneHour();

  expect(testApp.account.listRecords('activity')).toEqual([]);
});

it('accepts skipping a call that is already skipped', async () => {
  await skipActivity(testApp.dependencies, call.id);

  await expect(
    skipActivity(testApp.dependencies, call.id),
  ).resolves.toBeUndefined();
});

it('returns a call to To review when the skip is undone', async () => {
  await skipActivity(testApp.dependencies, call.id);

  await unskipActivity(testApp.dependencies, call.id);

  expect(await listActivities(testApp.database, 'toReview', 10)).toMatchObject([
    { id: call.id },
  ]);
});

it('refuses to skip a call that has logged itself', async () => {
  await wakeAfterOneHour();

  await expect(skipActivity(testApp.dependencies, call.id)).rejects.toThrow(
    'This was already sent to your CRM.',
  );
});
