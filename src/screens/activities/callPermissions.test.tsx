import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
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

it('says that capture is off when the call-log permission is denied', async () => {
  await openFeedAfterCall('callLog');

  expect(await screen.findByText(/^Call capture is off/)).toBeOnTheScreen();
});

it('logs a call manually when the call-log permission is denied', async () => {
  const testApp = await openFeedAfterCall('callLog');
  fireEvent.press(await screen.findByText('Open contacts'));
  fireEvent.press(await screen.findByText('Priya Raman'));
  fireEvent.press(await screen.findByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Log a call'));

  fireEvent.changeText(await screen.findByLabelText('Minutes'), '4');
  await act(async () => fireEvent.press(screen.getByText('Save')));
  await screen.findByText('Logged');
  await act(() => testApp.waitUntilSynced());

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { subject: 'Call with Priya Raman', durationSec: 240 },
  ]);
});
