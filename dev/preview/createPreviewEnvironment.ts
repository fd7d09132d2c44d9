import axios, { AxiosError, getAdapter, type AxiosInstance } from 'axios';
import {
  createAppLoader,
  type AppLoader,
} from '../../src/usecases/app/createAppLoader';
import { createHeadlessTask } from '../../src/usecases/app/createHeadlessTask';
import {
  controlStatusSchema,
  type ControlStatus,
} from '../backend/control.schema';
import { createFakeClock } from '../device/createFakeClock';
import { createFakeDevice, type FakeDevice } from '../device/createFakeDevice';
import { clearStaleStorage } from './clearStaleStorage';
import { createBrowserSqlite } from './createBrowserSqlite';
import {
  createClockSkewStore,
  type ClockSkewStore,
} from './createClockSkewStore';
import { createPopupBrowser } from './createPopupBrowser';

export const PLATFORM_STORAGE_KEY = 'fake:platform';
const TIMER_RESOLUTION_MS = 50;
const WAKE_CHECK_INTERVAL_MS = 250;

/** What the app and the control panel share. */
export interface PreviewEnvironment {
  device: FakeDevice;
  loadApp: AppLoader;
  /** The dev backend's control routes. */
  control: AxiosInstance;
  getControlStatus: () => Promise<ControlStatus>;
  /** Moves the clocks of the device, the server and the fake CRMs together. */
  advanceClocks: (durationMs: number) => Promise<void>;
  clockSkewStore: ClockSkewStore;
}

export async function createPreviewEnvironment(): Promise<PreviewEnvironment> {
  const control = axios.create({ baseURL: '/backend/dev' });
  const getControlStatus = async (): Promise<ControlStatus> =>
    controlStatusSchema.parse((await control.get('/status')).data);

  const { databaseId, clockOffsetMs } = await getControlStatus();
  await clearStaleStorage(databaseId);

  const clock = createFakeClock(() => Date.now() + clockOffsetMs);
  const clockSkewStore = createClockSkewStore(localStorage, clock);
  setInterval(() => clock.advance(0), TIMER_RESOLUTION_MS);

  const device = createFakeDevice({
    platform:
      localStorage.getItem(PLATFORM_STORAGE_KEY) === 'ios' ? 'ios' : 'android',
    storage: localStorage,
    initialPermissionState: 'denied',
    clock,
    sqlite: createBrowserSqlite(),
    browser: createPopupBrowser(),
    reportError: error => console.error(error),
  });

  const loadApp = createAppLoader(device, {
    baseURL: '/backend',
    async adapter(config) {
      if (!(await device.network.isOnline())) {
        throw new AxiosError(
          'Airplane mode is on',
          AxiosError.ERR_NETWORK,
          config,
        );
      }
      return getAdapter('xhr')(config);
    },
  });

  const headlessTask = createHeadlessTask(loadApp, device.reportError);
  setInterval(() => {
    device.wakeScheduler.runDueWakes(headlessTask).catch(device.reportError);
  }, WAKE_CHECK_INTERVAL_MS);

  return {
    device,
    loadApp,
    control,
    getControlStatus,
    clockSkewStore,
    async advanceClocks(durationMs) {
      await control.post('/clock', { durationMs });
      clock.advance(durationMs);
    },
  };
}
