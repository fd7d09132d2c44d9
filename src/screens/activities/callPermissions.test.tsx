import { screen } from '@testing-library/react-native';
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
