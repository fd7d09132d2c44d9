import { buildContact, HOUR_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listActivities } from '../../repositories/activityRepository';
import { skipActivity, unskipActivity } from './skipActivity';

const phone = '+12025550142';
let testApp;
let call;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
  call = await captureTestCall(testApp, { phone });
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
  await testApp.runBackgroundTaskAfter(HOUR_MS);

  await expect(skipActivity(testApp.dependencies, call.id)).rejects.toThrow(
    'This was already sent to your CRM.',
  );
});
