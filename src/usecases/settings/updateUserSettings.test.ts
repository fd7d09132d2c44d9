import { buildContact } from '../../../dev/testing/builders';
import {
  createTestApp,
  createTestDevice,
  TEST_EMAIL,
} from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { signIn } from '../account/signIn';
import { initializeApp } from '../app/initializeApp';
import { getUserSettings } from './getUserSettings';
import { updateUserSettings } from './updateUserSettings';

const phone = '+12025550142';

it('gives a new phone the same settings', async () => {
  const settings = {
    autoLogCalls: false,
    autoLogEmails: false,
    bgLocation: true,
    callerId: false,
    workHours: { start: '06:30', end: '15:00' },
    excludedNumbers: [phone],
  };
  const testApp = await createTestApp();
  await updateUserSettings(testApp.dependencies, settings);
  await testApp.waitUntilSynced();

  const newPhone = await initializeApp(createTestDevice({}), {
    adapter: testApp.backend.adapter,
  });
  await signIn(newPhone, { email: TEST_EMAIL, code: '000000' });

  expect(getUserSettings(newPhone)).toEqual(settings);
});

it('takes effect before the server has answered', async () => {
  const testApp = await createTestApp({ contacts: [buildContact({ phone })] });
  testApp.backend.selectFault = () => new Promise(() => {});

  await updateUserSettings(testApp.dependencies, { callerId: false });

  expect(
    await waitUntil(() => testApp.callDirectory.findLabel(phone) === null),
  ).toBe(true);
});
