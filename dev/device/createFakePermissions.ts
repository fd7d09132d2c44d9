import type { StoreApi } from 'zustand';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../../src/services/Permissions';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

interface FakePermissionState {
  states: Partial<Record<PermissionName, PermissionState>>;
  /** How the user answers the system's dialog. */
  grantsRequests: boolean;
  settingsOpenCount: number;
}

export interface FakePermissions extends Permissions {
  store: StoreApi<FakePermissionState>;
  getPermission(name: PermissionName): PermissionState;
  /** Changes a permission as system settings do. The app notices when it next becomes active. */
  setPermission(name: PermissionName, state: PermissionState): void;
  /** Throws as the system does when a capability is used without its permission. */
  assertGranted(name: PermissionName): void;
}

export function createFakePermissions(
  storage: FakeStorage,
  platform: DeviceServices['platform'],
  initialState: PermissionState,
): FakePermissions {
  const store = createPersistedStore<FakePermissionState>(
    storage,
    'permissions',
    {
      states: {},
      grantsRequests: true,
      settingsOpenCount: 0,
    },
  );

  function getPermission(name: PermissionName): PermissionState {
    return platform === 'ios' && name === 'callLog'
      ? 'unavailable'
      : (store.getState().states[name] ?? initialState);
  }

  function setPermission(name: PermissionName, state: PermissionState): void {
    store.setState(({ states }) => ({ states: { ...states, [name]: state } }));
  }

  return {
    store,
    getPermission,
    setPermission,
    assertGranted(name) {
      if (getPermission(name) !== 'granted') {
        throw new Error(`Permission "${name}" is ${getPermission(name)}`);
      }
    },
    // Android's check cannot tell "blocked" from "denied".
    checkPermission: async name =>
      platform === 'android' && getPermission(name) === 'blocked'
        ? 'denied'
        : getPermission(name),
    async requestPermission(name) {
      if (getPermission(name) === 'denied') {
        setPermission(
          name,
          store.getState().grantsRequests ? 'granted' : 'blocked',
        );
      }
      return getPermission(name);
    },
    openSystemSettings: async () =>
      store.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      })),
  };
}
