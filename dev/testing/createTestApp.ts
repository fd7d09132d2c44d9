import type { Contact } from '@afterdial/contracts';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Database } from '../../src/database/Database';
import type { PermissionState } from '../../src/services/Permissions';
import { signIn } from '../../src/usecases/account/signIn';
import { initializeApp } from '../../src/usecases/app/initializeApp';
import { runBackgroundTask } from '../../src/usecases/app/runBackgroundTask';
import type { AppDependencies } from '../../src/usecases/AppDependencies';
import { createFakeBackend, type FakeBackend } from '../api/createFakeBackend';
import type { FakeAccount } from '../api/FakeAccount';
import type { FakeRequest } from '../api/handleAccountRequest';
import { createFakeClock } from '../device/createFakeClock';
import { createFakeDevice, type FakeDevice } from '../device/createFakeDevice';
import { executeWasmSql } from '../device/executeWasmSql';
import { createMemoryStorage } from '../device/FakeStorage';
import { waitUntil } from './waitUntil';

/** Set by sqliteEnvironment.cjs. */
declare const sqlite3: Sqlite3Static;

export const TEST_EMAIL = 'dana.whitlock@example.com';
/** A Thursday, 11:00 in the time zone of the tests. */
const TEST_START_TIME = '2027-01-14T19:00:00.000Z';

interface TestAppOptions {
  contacts?: Contact[];
  platform?: FakeDevice['platform'];
  permissionState?: PermissionState;
  /** How far the device's clock is ahead of the server's. */
  deviceClockSkewMs?: number;
  isSignedIn?: boolean;
}

export interface TestDevice extends FakeDevice {
  openedUrls: string[];
  /** A test fails when it ends with an entry here. Remove those that it expects. */
  reportedErrors: unknown[];
}

export interface TestApp extends TestDevice {
  dependencies: AppDependencies;
  database: Database;
  backend: FakeBackend;
  /** The server's data of TEST_EMAIL. */
  account: FakeAccount;
  /** Waits for the syncs that use cases have started without awaiting them. */
  waitUntilSynced(): Promise<void>;
  /** Signs in, by default as TEST_EMAIL, and waits for the first sync. */
  signIn(email?: string): Promise<void>;
  /** Advances the clock, then does the work of a wake without the UI. */
  runBackgroundTaskAfter(durationMs: number): Promise<void>;
  /** Returns the backend's requests whose method and path start with `linePrefix`. */
  listRequests(linePrefix: string): FakeRequest[];
  /** Starts the app again on the same device, as after the process was killed. */
  restart(): Promise<TestApp>;
}

const createdDevices: TestDevice[] = [];

export function assertNoReportedErrors(): void {
  expect(
    createdDevices.splice(0).flatMap(device => device.reportedErrors),
  ).toEqual([]);
}

export function createTestDevice(
  { platform = 'android', permissionState = 'granted' }: TestAppOptions,
  getBaseTimeMs = () => Date.parse(TEST_START_TIME),
): TestDevice {
  const wasmDatabase = new sqlite3.oo1.DB();
  const openedUrls: string[] = [];
  const reportedErrors: unknown[] = [];
  const fakeDevice = createFakeDevice({
    platform,
    initialPermissionState: permissionState,
    storage: createMemoryStorage(),
    clock: createFakeClock(getBaseTimeMs),
    sqlite: {
      openConnection: async () => ({
        execute: async (sql, parameters) =>
          executeWasmSql(wasmDatabase, sql, parameters),
      }),
    },
    browser: {
      authReturnUrl: 'afterdial://crm-callback',
      openAuthSession: async () => null,
      async openUrl(url) {
        openedUrls.push(url);
      },
    },
    reportError: error => reportedErrors.push(error),
  });
  const device = { ...fakeDevice, openedUrls, reportedErrors };
  createdDevices.push(device);
  return device;
}

async function startTestApp(
  device: TestDevice,
  backend: FakeBackend,
): Promise<TestApp> {
  const dependencies = await initializeApp(device, {
    adapter: backend.adapter,
  });

  async function waitUntilSynced(): Promise<void> {
    await waitUntil(
      () => dependencies.syncStore.getState().runningSyncCount === 0,
    );
  }

  return {
    ...device,
    dependencies,
    backend,
    database: dependencies.database,
    account: backend.getAccount(TEST_EMAIL),
    waitUntilSynced,
    async signIn(email = TEST_EMAIL) {
      await signIn(dependencies, { email, code: '000000' });
      await waitUntilSynced();
    },
    runBackgroundTaskAfter(durationMs) {
      device.clock.advance(durationMs);
      return runBackgroundTask(dependencies);
    },
    listRequests: linePrefix =>
      backend.requests.filter(({ line }) => line.startsWith(linePrefix)),
    restart: () => startTestApp(device, backend),
  };
}

/** Returns the real app on a fake device and backend: by default signed in, connected and synced. */
export async function createTestApp(
  options: TestAppOptions = {},
): Promise<TestApp> {
  const { contacts = [], deviceClockSkewMs = 0, isSignedIn = true } = options;
  const device = createTestDevice(options);
  const backend = createFakeBackend(
    () => new Date(device.clock.getNow().getTime() - deviceClockSkewMs),
  );
  const testApp = await startTestApp(device, backend);
  contacts.forEach(contact => testApp.account.putRecord('contact', contact));
  if (isSignedIn) {
    await testApp.signIn();
    await testApp.dependencies.settingsStore.saveSettings({
      hasFinishedSetup: true,
    });
    backend.requests.length = 0;
  }
  return testApp;
}
