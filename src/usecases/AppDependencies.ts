import type { SerialRunner } from '../domain/createSerialRunner';
import type { Billing } from '../services/Billing';
import type { DeviceServices } from '../services/DeviceServices';
import type { PermissionStore } from '../store/createPermissionStore';
import type { SyncStore } from '../store/createSyncStore';
import type { SyncDependencies } from '../sync/SyncDependencies';

/** What `initializeApp` returns and every use case receives. */
export interface AppDependencies extends DeviceServices, SyncDependencies {
  billing: Billing;
  permissionStore: PermissionStore;
  syncStore: SyncStore;
  /** Held by `updateDeviceIntegrations`, so that two runs never write the same copy. */
  runWithIntegrationLock: SerialRunner;
  runWithAddressBookLock: SerialRunner;
  runWithUploadLock: SerialRunner;
}
