import { screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

const phone = '+12025550142';
const contacts = [buildContact({ phone })];

async function openCallerId(testApp) {
  await renderTestApp(testApp);
  await pressText('More');
  await pressText('Caller ID status');
}

async function createAppWithFailedWrite() {
  const testApp = await createTestApp();
  testApp.callDirectory.store.setState({ errorCode: '102' });
  testApp.account.putRecord('contact', contacts[0]);
  return testApp;
}

it('removes the names when the user turns caller ID off', async () => {
  const testApp = await createTestApp({ contacts });
  await openCallerId(testApp);

  await pressText('Identify callers');

  expect(testApp.callDirectory.findLabel(phone)).toBeNull();
});

it('opens the system settings on iOS while the extension is disabled', async () => {
  const testApp = await createTestApp({ contacts, platform: 'ios' });
  await openCallerId(testApp);

  await pressText('Open Settings');

  expect(testApp.callDirectory.store.getState().settingsOpenCount).toBe(1);
});

it('says that it is updating while a write is in progress', async () => {
  const testApp = await createTestApp({ contacts });
  await openCallerId(testApp);
  await pressText('Identify callers');
  testApp.callDirectory.replaceEntries = () => new Promise(() => {});

  await pressText('Identify callers');

  expect(await screen.findByText('Updating names')).toBeOnTheScreen();
});

it('shows the error code of a failed write', async () => {
  await openCallerId(await createAppWithFailedWrite());

  expect(await screen.findByText(/this reference: 102/)).toBeOnTheScreen();
});

it('repeats a failed write on Try again', async () => {
  const testApp = await createAppWithFailedWrite();
  await openCallerId(testApp);
  testApp.callDirectory.store.setState({ errorCode: null });

  await pressText('Try again');

  expect(await screen.findByText('1 number ready')).toBeOnTheScreen();
});

it('says how many numbers exceed the limit', async () => {
  const testApp = await createTestApp({ contacts });
  await testApp.database.execute(
    'UPDATE caller_id_state SET omitted_count = 1200',
  );

  await openCallerId(testApp);

  expect(await screen.findByText(/leaves out 1,200/)).toBeOnTheScreen();
});
