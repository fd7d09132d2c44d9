import { createTestApp } from '../../../dev/testing/createTestApp';
import { refreshPermissions } from './refreshPermissions';
import { requestPermission } from './requestPermission';

let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ permissionState: 'blocked' });
  await requestPermission(testApp.dependencies, 'camera');
});

it('opens system settings for a permission that is known to be blocked', async () => {
  await requestPermission(testApp.dependencies, 'camera');

  expect(testApp.permissions.store.getState().settingsOpenCount).toBe(1);
});

it('asks again after Android\'s settings have changed it to "Ask every time"', async () => {
  testApp.permissions.setPermission('camera', 'denied');
  await refreshPermissions(testApp.dependencies);

  expect(await requestPermission(testApp.dependencies, 'camera')).toBe(true);
});
