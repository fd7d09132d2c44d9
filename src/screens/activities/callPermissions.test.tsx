import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressButton, pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

const phone = '+12025550142';

async function openFeedAfterCall(deniedPermissionName) {
  const testApp = await createTestApp({ contacts: [buildContact({ phone })] });
  testApp.permissions.setPermission(deniedPermissionName, 'denied');
  testApp.callLog.addCall({ phone });
  await renderTestApp(testApp);
  return testApp;
}

it('shows the prompt only in the feed when notifications are denied', async () => {
  const testApp = await openFeedAfterCall('notifications');

  expect(await screen.findByText('Logs in 10 min')).toBeOnTheScreen();
  expect(testApp.notifications.store.getState().shown).toEqual([]);
});

it('logs a call manually when the call-log permission is denied', async () => {
  const testApp = await openFeedAfterCall('callLog');
  await pressText('Open contacts');
  await pressText('Priya Raman');
  await pressButton('More actions');
  await pressText('Log a call');

  fireEvent.changeText(await screen.findByLabelText('Minutes'), '4');
  await pressText('Save');
  await screen.findByText('Logged');
  await act(() => testApp.waitUntilSynced());

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { subject: 'Call with Priya Raman', durationSec: 240 },
  ]);
});
