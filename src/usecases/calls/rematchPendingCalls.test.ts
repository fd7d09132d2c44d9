import { buildContact, DAY_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { updateAccountState } from '../../repositories/accountStateRepository';
import { findActivity } from '../../repositories/activityRepository';
import { runSyncCycle } from '../sync/runSyncCycle';
import { rematchPendingCalls } from './rematchPendingCalls';

const phone = '+12025550142';
const contact = buildContact({ phone });

it('matches nobody while the first sync is incomplete', async () => {
  const testApp = await createTestApp({ contacts: [contact] });
  await updateAccountState(testApp.database, { lastSyncedAt: null });
  const { id } = await captureTestCall(testApp, { phone });

  await rematchPendingCalls(testApp.dependencies);

  expect((await findActivity(testApp.database, id)).contactId).toBeNull();
});

it('matches a call when its contact arrives, and leaves it to review', async () => {
  const testApp = await createTestApp();
  const { id } = await captureTestCall(testApp, { phone });
  testApp.account.putRecord('contact', contact);

  await runSyncCycle(testApp.dependencies);

  expect(await findActivity(testApp.database, id)).toMatchObject({
    contactId: contact.id,
    logState: 'pending',
    autoLogAt: null,
  });
});

it.each([
  [0, 7 * DAY_MS - 1, 'pending'],
  [0, 7 * DAY_MS, 'skipped'],
  [2, 7 * DAY_MS, 'pending'],
])(
  'leaves a call with %i candidates after %i ms as %s',
  async (candidateCount, elapsedMs, expectedLogState) => {
    const testApp = await createTestApp({
      contacts: Array.from({ length: candidateCount }, () =>
        buildContact({ phone }),
      ),
    });
    const { id } = await captureTestCall(testApp, { phone });
    testApp.clock.advance(elapsedMs);

    await runSyncCycle(testApp.dependencies);

    const call = await findActivity(testApp.database, id);
    expect(call.logState).toBe(expectedLogState);
  },
);

it('keeps an unknown call while no sync can have brought its contact', async () => {
  const testApp = await createTestApp();
  const { id } = await captureTestCall(testApp, { phone });
  testApp.network.setOnline(false);
  testApp.clock.advance(8 * DAY_MS);

  await runSyncCycle(testApp.dependencies);

  expect((await findActivity(testApp.database, id)).logState).toBe('pending');
});
