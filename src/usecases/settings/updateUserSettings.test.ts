import { MAX_EXCLUDED_NUMBER_COUNT } from '@afterdial/contracts';
import { range } from 'es-toolkit';
import { buildContact } from '../../../dev/testing/builders';
import {
  createTestApp,
  createTestDevice,
  TEST_EMAIL,
} from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { signIn } from '../account/signIn';
import { initializeApp } from '../app/initializeApp';
import { excludeNumber } from '../calls/excludeNumber';
import { isNumberExcluded } from '../calls/isNumberExcluded';
import { removeExcludedNumber } from '../calls/removeExcludedNumber';
import { getUserSettings } from './getUserSettings';
import { updateUserSettings } from './updateUserSettings';

const phone = '+12025550142';
const otherPhone = '+12025550143';
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
});

it('gives a new phone the same settings', async () => {
  const settings = {
    autoLogCalls: false,
    autoLogEmails: false,
    bgLocation: true,
    callerId: false,
    workHours: { start: '06:30', end: '15:00' },
  };
  await updateUserSettings(testApp.dependencies, settings);
  await excludeNumber(testApp.dependencies, phone);
  await testApp.waitUntilSynced();

  const newPhone = await initializeApp(createTestDevice({}), {
    adapter: testApp.backend.adapter,
  });
  await signIn(newPhone, { email: TEST_EMAIL, code: '000000' });

  expect(getUserSettings(newPhone)).toEqual({
    ...settings,
    excludedNumbers: [phone],
  });
});

it('takes effect before the server has answered', async () => {
  testApp.backend.selectFault = () => new Promise(() => {});

  await updateUserSettings(testApp.dependencies, { callerId: false });

  expect(
    await waitUntil(() => testApp.callDirectory.findLabel(phone) === null),
  ).toBe(true);
});

describe('with excluded numbers that another device has added since the last sync', () => {
  function setServerNumbers(excludedNumbers) {
    const { user } = testApp.account;
    user.settings = { ...user.settings, excludedNumbers };
  }

  it('keeps them when it adds a number', async () => {
    setServerNumbers([otherPhone]);

    await excludeNumber(testApp.dependencies, phone);
    await testApp.waitUntilSynced();

    expect(testApp.account.user.settings.excludedNumbers).toEqual([
      otherPhone,
      phone,
    ]);
  });

  it('keeps them when it removes a number', async () => {
    await excludeNumber(testApp.dependencies, phone);
    await testApp.waitUntilSynced();
    setServerNumbers([phone, otherPhone]);

    await removeExcludedNumber(testApp.dependencies, phone);
    await testApp.waitUntilSynced();

    expect(testApp.account.user.settings.excludedNumbers).toEqual([otherPhone]);
  });

  it('keeps a number excluded on this phone when they have filled the list', async () => {
    setServerNumbers(
      range(MAX_EXCLUDED_NUMBER_COUNT).map(index => `+${13035550000 + index}`),
    );

    await excludeNumber(testApp.dependencies, phone);
    await testApp.waitUntilSynced();

    expect(isNumberExcluded(testApp.dependencies, phone)).toBe(true);
    expect(testApp.account.user.settings.excludedNumbers).toHaveLength(1000);
  });
});
