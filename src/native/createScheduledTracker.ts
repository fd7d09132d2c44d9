import { isEqual } from 'es-toolkit';
import type { Config, State } from 'react-native-background-geolocation';
import { z } from 'zod';
import type { WorkHours } from '../domain/visits/isWithinWorkHours';
import {
  LOCATION_RETENTION_DAYS,
  type LocationTracker,
} from '../services/LocationTracker';

export const POINT_DISTANCE_M = 200;
export const POINT_INTERVAL_SEC = 300;

/** The part of react-native-background-geolocation that the tracker uses. */
export interface TrackingLibrary {
  ready(config: Config): Promise<unknown>;
  setConfig(config: Config): Promise<unknown>;
  getState(): Promise<Pick<State, 'app' | 'enabled' | 'schedulerEnabled'>>;
  startSchedule(): Promise<unknown>;
  stopSchedule(): Promise<unknown>;
  stop(): Promise<unknown>;
  getLocations(): Promise<unknown[]>;
  destroyLocation(uuid: string): Promise<unknown>;
  destroyLocations(): Promise<unknown>;
}

const locationSchema = z
  .object({
    uuid: z.string(),
    timestamp: z.coerce.date(),
    coords: z.object({
      latitude: z.number(),
      longitude: z.number(),
      accuracy: z.number(),
    }),
  })
  .transform(({ uuid, timestamp, coords }) => ({
    id: uuid,
    at: timestamp.toISOString(),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
  }));

/** Splits hours that cross midnight, so that each entry lies within the day that it names. */
function buildSchedule({ start, end }: WorkHours): string[] {
  const intervals =
    start <= end
      ? [{ start, end }]
      : [
          { start: '00:00', end },
          { start, end: '23:59' },
        ];
  return intervals
    .filter(interval => interval.start < interval.end)
    .map(interval => `1-7 ${interval.start}-${interval.end}`);
}

/** It has no `http.url`, so the library uploads nothing. */
function buildConfig(schedule: string[]): Config {
  return {
    geolocation: {
      distanceFilter: POINT_DISTANCE_M,
      disableElasticity: true,
      locationAuthorizationRequest: 'Always',
      disableLocationAuthorizationAlert: true,
    },
    app: {
      schedule,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      heartbeatInterval: POINT_INTERVAL_SEC,
      notification: {
        title: 'Recording your route',
        text: 'Only during your work hours. It stays on this phone.',
        smallIcon: 'drawable/ic_notification',
      },
    },
    persistence: { maxDaysToPersist: LOCATION_RETENTION_DAYS },
  };
}

export function createScheduledTracker(
  library: TrackingLibrary,
): LocationTracker {
  /** Does nothing while the library is ready. */
  function initializeLibrary(): Promise<unknown> {
    return library.ready({ ...buildConfig([]), reset: false });
  }
  // Resumes the saved schedule, also when iOS launches the app in the background and no updater runs.
  const initialization = initializeLibrary();

  async function isScheduleApplied(schedule: string[]): Promise<boolean> {
    const { app, enabled, schedulerEnabled } = await library.getState();
    return schedule.length === 0
      ? !schedulerEnabled && !enabled
      : schedulerEnabled && isEqual(app?.schedule, schedule);
  }

  async function applySchedule(schedule: string[]): Promise<void> {
    await initialization;
    // On Android the library stops being ready when the activity is destroyed, which this object outlives.
    await initializeLibrary();
    if (await isScheduleApplied(schedule)) {
      return;
    }
    // A running scheduler ignores a new schedule, and stopping the scheduler leaves tracking on.
    await library.stopSchedule();
    await library.stop();
    await library.setConfig(buildConfig(schedule));
    if (schedule.length > 0) {
      await library.startSchedule();
    }
  }

  return {
    setTrackingHours: workHours =>
      applySchedule(workHours ? buildSchedule(workHours) : []),
    listPoints: async () =>
      z.array(locationSchema).parse(await library.getLocations()),
    async deletePoints(ids) {
      for (const id of ids) {
        await library.destroyLocation(id);
      }
    },
    async deleteAllPoints() {
      await library.destroyLocations();
    },
  };
}
