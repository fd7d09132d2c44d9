import NativeGeolocation from '@react-native-community/geolocation';
import type { LocationFix } from '../domain/geography';
import type { Geolocation } from '../services/Geolocation';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 10_000;

export function createNativeGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: false,
  });
  return {
    getCurrentFix: () =>
      new Promise(resolve => {
        // The Play services provider ignores the `timeout` option.
        const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
        function resolveFix(fix: LocationFix | null): void {
          clearTimeout(timer);
          resolve(fix);
        }
        NativeGeolocation.getCurrentPosition(
          ({ coords }) =>
            resolveFix({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: coords.accuracy,
            }),
          () => resolveFix(null),
          {
            enableHighAccuracy: true,
            maximumAge: MAX_FIX_AGE_MS,
            timeout: FIX_TIMEOUT_MS,
          },
        );
      }),
  };
}
