import BackgroundGeolocation from 'react-native-background-geolocation';
import type { LocationTracker } from '../services/LocationTracker';
import { createScheduledTracker } from './createScheduledTracker';

/** The library records by distance only, so each heartbeat requests the point that is due by time. */
async function recordHeartbeatPoint(): Promise<void> {
  // Having no fix is routine indoors. The next heartbeat tries again.
  await Promise.allSettled([
    BackgroundGeolocation.getCurrentPosition({ samples: 1, persist: true }),
  ]);
}

export function createNativeLocationTracker(): LocationTracker {
  BackgroundGeolocation.onHeartbeat(() => {
    recordHeartbeatPoint().catch(console.error);
  });
  BackgroundGeolocation.registerHeadlessTask(async ({ name }) => {
    if (name === 'heartbeat') {
      await recordHeartbeatPoint();
    }
  });
  return createScheduledTracker(BackgroundGeolocation);
}
