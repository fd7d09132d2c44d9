import type { StoreApi } from 'zustand';
import type { LocationFix } from '../../src/domain/visits/geography';
import type { Geolocation } from '../../src/services/Geolocation';
import type { FakePermissions } from './createFakePermissions';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

/** Positions in the seeded territory. */
export const EXAMPLE_FIXES = {
  'At Halden Medical': { lat: 37.7796, lng: -122.4058, accuracyM: 12 },
  '1 km from Halden Medical': { lat: 37.7703, lng: -122.4071, accuracyM: 12 },
  'At Ostrander Tool Works': { lat: 37.786, lng: -122.4101, accuracyM: 12 },
  'At Ridgefern Foods': { lat: 37.7827, lng: -122.4005, accuracyM: 12 },
  'Poor fix': { lat: 37.7781, lng: -122.4049, accuracyM: 1500 },
  'No fix': null,
};

interface FakeGeolocationState {
  fix: LocationFix | null;
  /** A build setting, so a change takes effect at the next start. */
  hasMapsApiKey: boolean;
}

export interface FakeGeolocation extends Geolocation {
  store: StoreApi<FakeGeolocationState>;
  setFix(fix: LocationFix | null): void;
}

export function createFakeGeolocation(
  storage: FakeStorage,
  permissions: FakePermissions,
): FakeGeolocation {
  const store = createPersistedStore<FakeGeolocationState>(
    storage,
    'geolocation',
    {
      fix: EXAMPLE_FIXES['At Halden Medical'],
      hasMapsApiKey: true,
    },
  );
  return {
    store,
    setFix: fix => store.setState({ fix }),
    getCurrentFix: async () =>
      permissions.getPermission('location') === 'granted'
        ? store.getState().fix
        : null,
  };
}
