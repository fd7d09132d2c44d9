import type NativeGeolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationFix } from '../domain/visits/geography';
import type { Clock } from '../services/Clock';
import type { PlatformName } from '../services/DeviceServices';
import type { Geolocation } from '../services/Geolocation';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 10_000;

/**
 * Reads each fix through a short watch. On Android the library's `getCurrentPosition` ignores its
 * timeout, cannot be cancelled, and crashes when two requests overlap.
 */
export function createNativeGeolocation(
  library: typeof NativeGeolocation,
  clock: Clock,
  platform: PlatformName,
): Geolocation {
  library.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: false,
  });
  let pendingFix: Promise<LocationFix | null> | null = null;

  /** iOS ignores `maximumAge` in a watch and first reports the last known position. */
  function isStale({ timestamp }: GeolocationResponse): boolean {
    return (
      platform === 'ios' &&
      clock.getNow().getTime() - timestamp > MAX_FIX_AGE_MS
    );
  }

  function readFix(): Promise<LocationFix | null> {
    return new Promise(resolve => {
      const watchId = library.watchPosition(
        position => {
          const { latitude, longitude, accuracy } = position.coords;
          if (!isStale(position)) {
            finishWatch({ lat: latitude, lng: longitude, accuracyM: accuracy });
          }
        },
        // Both systems report an error while they are still searching, so only the timeout ends the watch.
        undefined,
        {
          enableHighAccuracy: true,
          maximumAge: MAX_FIX_AGE_MS,
          distanceFilter: 0,
          interval: 1000,
        },
      );
      const cancelTimeout = clock.setTimeout(
        () => finishWatch(null),
        FIX_TIMEOUT_MS,
      );

      function finishWatch(fix: LocationFix | null): void {
        cancelTimeout();
        library.clearWatch(watchId);
        pendingFix = null;
        resolve(fix);
      }
    });
  }

  // Concurrent callers share a watch, because the library can give two watches the same id.
  return { getCurrentFix: () => (pendingFix ??= readFix()) };
}
