import { buildContact } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listActivities } from '../../repositories/activityRepository';
import { countContacts } from '../../repositories/contactRepository';
import { submitActivity } from '../activities/submitActivity';
import { isAppReady } from '../app/isAppReady';
import { runSyncCycle } from '../sync/runSyncCycle';

const phone = '+12025550142';
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
});

it.each([
  ['timeout', true],
  [500, true],
  [401, false],
])(
  'after the failure %s, is signed in: %s',
  async (fault, expectedIsSignedIn) => {
    testApp.backend.failNext(fault);

    await runSyncCycle(testApp.dependencies);

    expect(isAppReady(testApp.dependencies)).toBe(expectedIsSignedIn);
  },
);

it('stays signed in when the CRM needs a new sign-in', async () => {
  testApp.account.connection.status = 'needsReauth';

  await runSyncCycle(testApp.dependencies);

  expect(isAppReady(testApp.dependencies)).toBe(true);
});

describe('after the session expired with a call queued', () => {
  beforeEach(async () => {
    const call = await captureTestCall(testApp, { phone });
    testApp.backend.failNext(401);
    await submitActivity(testApp.dependencies, call.id, {});
    await testApp.waitUntilSynced();
  });

  it('sends the call when the same user signs in', async () => {
    await testApp.signIn();

    expect(testApp.account.listRecords('activity')).toHaveLength(1);
  });

  it('does not send the call as another user', async () => {
    await testApp.signIn('other@example.com');

    expect(
      testApp.backend.getAccount('other@example.com').listRecords('activity'),
    ).toEqual([]);
  });

  it("shows another user none of the first user's rows", async () => {
    await testApp.signIn('other@example.com');

    expect([
      await countContacts(testApp.database),
      await listActivities(testApp.database, 'all', 10),
    ]).toEqual([0, []]);
  });
});
