import type { BatterySettings } from '../../src/services/BatterySettings';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type { FakeLifecycle } from './createFakeLifecycle';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

/** Android restricts every new app. Opening the settings lifts the restriction and returns to the app. */
export function createFakeBatterySettings(
  storage: FakeStorage,
  platform: DeviceServices['platform'],
  lifecycle: FakeLifecycle,
): BatterySettings {
  const store = createPersistedStore(storage, 'battery', { isExempt: false });
  return {
    isRestricted: async () =>
      platform === 'android' && !store.getState().isExempt,
    async openSettings() {
      lifecycle.setState('background');
      store.setState({ isExempt: true });
      lifecycle.setState('active');
    },
  };
}
