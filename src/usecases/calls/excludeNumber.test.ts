import { buildContact, MINUTE_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listPendingCalls } from '../../repositories/activityRepository';
import { signOut } from '../account/signOut';
import { runSyncCycle } from '../sync/runSyncCycle';
import { excludeCall, excludeNumber } from './excludeNumber';
import { excludeTypedNumbers } from './excludeTypedNumbers';
import { removeExcludedNumber } from './removeExcludedNumber';

const CRM_NUMBER = '+12025550142';
const PERSONAL_NUMBER = '+16285550187';
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({
    contacts: [buildContact({ phone: CRM_NUMBER })],
  });
});

it.each([
  ['(202) 555-0142', '*6712025550142'],
  ['+54 11 5555 0142', '+5491155550142'],
  ['555-0187', '5550187'],
  ['1/202/555/01/8/7', '+12025550187'],
])(
  'stores no call after %j is excluded and %j is dialed',
  async (text, phone) => {
    await excludeTypedNumbers(testApp.dependencies, text);

    expect(await captureTestCall(testApp, { phone })).toBeUndefined();
  },
);

it('skips every pending call with a number that does not parse', async () => {
  await captureTestCall(testApp, { phone: '5550187' });
  const call = await captureTestCall(testApp, { phone: '555-0187' });

  await excludeNumber(testApp.dependencies, call.phone);

  expect(await listPendingCalls(testApp.database)).toEqual([]);
});

it('tells the server only the numbers that are in the CRM', async () => {
  await excludeNumber(testApp.dependencies, PERSONAL_NUMBER);
  await excludeNumber(testApp.dependencies, CRM_NUMBER);

  await runSyncCycle(testApp.dependencies);

  const { user } = await testApp.dependencies.backend.getAccount();
  expect(user.settings.excludedNumbers).toEqual([CRM_NUMBER]);
});

it('keeps a number excluded after a sign-out when it entered the CRM later', async () => {
  await excludeNumber(testApp.dependencies, PERSONAL_NUMBER);
  testApp.account.putRecord(
    'contact',
    buildContact({ phone: PERSONAL_NUMBER }),
  );
  await runSyncCycle(testApp.dependencies);

  await signOut(testApp.dependencies);
  await testApp.signIn();

  expect(
    await captureTestCall(testApp, { phone: PERSONAL_NUMBER }),
  ).toBeUndefined();
});

describe('a call that is queued while the user confirms Never log', () => {
  async function captureIgnoredCall() {
    const call = await captureTestCall(testApp, { phone: CRM_NUMBER });
    await testApp.runBackgroundTaskAfter(10 * MINUTE_MS);
    return call;
  }

  it('is withdrawn if the CRM does not have it', async () => {
    testApp.network.setOnline(false);
    const call = await captureIgnoredCall();

    await excludeCall(testApp.dependencies, call.id, CRM_NUMBER);
    testApp.network.setOnline(true);
    await runSyncCycle(testApp.dependencies);

    expect(testApp.account.listRecords('activity')).toEqual([]);
  });

  it('is reported to the user if the CRM has it', async () => {
    const call = await captureIgnoredCall();

    await expect(
      excludeCall(testApp.dependencies, call.id, CRM_NUMBER),
    ).rejects.toThrow('This call had already logged itself.');
  });
});

it.each([CRM_NUMBER, PERSONAL_NUMBER])(
  'stores only later calls once %s is removed from the list',
  async phone => {
    await excludeNumber(testApp.dependencies, phone);
    await captureTestCall(testApp, { phone, durationSec: 30 });

    await removeExcludedNumber(testApp.dependencies, phone);
    await captureTestCall(testApp, { phone, durationSec: 60 });

    expect(await listPendingCalls(testApp.database)).toMatchObject([
      { durationSec: 60 },
    ]);
  },
);

it.each([
  ['', 'Enter a phone number with its area code.'],
  ['Mom', 'Enter a phone number with its area code.'],
  ['911', 'Short codes and emergency numbers are never logged anyway.'],
  ['628.555.0187', 'This number is already on the list.'],
])('refuses the typed text %j', async (text, expectedMessage) => {
  await excludeNumber(testApp.dependencies, PERSONAL_NUMBER);

  await expect(excludeTypedNumbers(testApp.dependencies, text)).rejects.toThrow(
    expectedMessage,
  );
});
