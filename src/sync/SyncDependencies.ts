import type { BackendClient } from '../api/createBackendClient';
import type { Database } from '../database/Database';
import type { SerialRunner } from '../domain/createSerialRunner';
import type { Clock } from '../services/Clock';
import type { Network } from '../services/Network';
import type { AuthStore } from '../store/createAuthStore';
import type { SettingsStore } from '../store/loadSettingsStore';

export interface SyncDependencies {
  backend: BackendClient;
  database: Database;
  clock: Clock;
  network: Network;
  authStore: AuthStore;
  settingsStore: SettingsStore;
  /** Held from a request until its response is stored, so responses are stored in order. */
  runWithSyncLock: SerialRunner;
}
