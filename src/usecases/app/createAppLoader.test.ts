import { createTestDevice } from '../../../dev/testing/createTestApp';
import { createAppLoader } from './createAppLoader';

it('gives the UI and the headless task the same dependencies when both start at once', async () => {
  const loadApp = createAppLoader(createTestDevice({}), {});

  const [uiDependencies, taskDependencies] = await Promise.all([
    loadApp(),
    loadApp(),
  ]);

  expect(taskDependencies).toBe(uiDependencies);
});

it('initializes again after the database has failed to open', async () => {
  const device = createTestDevice({});
  const { openConnection } = device.sqlite;
  const loadApp = createAppLoader(device, {});
  device.sqlite.openConnection = () => Promise.reject(new Error('Disk full'));
  await expect(loadApp()).rejects.toThrow('Disk full');
  device.reportedErrors.length = 0;
  device.sqlite.openConnection = openConnection;

  await expect(loadApp()).resolves.toHaveProperty('database');
});
