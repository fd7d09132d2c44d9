import { format } from 'date-fns';
import { v4 as uuidv4 } from 'uuid';
import { getDistanceM } from '../../src/domain/visits/geography';
import {
  createScheduledTracker,
  POINT_DISTANCE_M,
  POINT_INTERVAL_SEC,
} from '../../src/native/createScheduledTracker';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type { LocationTracker } from '../../src/services/LocationTracker';
import type { FakeGeolocation } from './createFakeGeolocation';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

interface FakeLibraryState {
  schedule: string[];
  /** The schedule as it was when the scheduler started. Null while the scheduler is stopped. */
  runningSchedule: string[] | null;
  /** Stopping the scheduler does not stop the tracking that it started. */
  isTrackingUnscheduled: boolean;
  locations: { uuid: string; timestamp: string; coords: object }[];
}

export interface FakeLocationTracker extends LocationTracker {
  /** Whether GPS is in use now. */
  isTracking(): boolean;
  /** Records the current fix whatever the schedule, as the system does when it stops tracking late. */
  recordPoint(): void;
}

/** Runs the real adapter on a fake of the background geolocation library. */
export function createFakeLocationTracker(
  storage: FakeStorage,
  { clock, platform }: Pick<DeviceServices, 'clock' | 'platform'>,
  geolocation: FakeGeolocation,
): FakeLocationTracker {
  const store = createPersistedStore<FakeLibraryState>(
    storage,
    'locationTracker',
    {
      schedule: [],
      runningSchedule: null,
      isTrackingUnscheduled: false,
      locations: [],
    },
  );

  function isTracking(): boolean {
    const { runningSchedule, isTrackingUnscheduled } = store.getState();
    const timeOfDay = format(clock.getNow(), 'HH:mm');
    return (
      isTrackingUnscheduled ||
      (runningSchedule ?? []).some(entry => {
        const [, start = '', end = ''] =
          /^1-7 (\d\d:\d\d)-(\d\d:\d\d)$/.exec(entry) ?? [];
        return timeOfDay >= start && timeOfDay < end;
      })
    );
  }

  function recordPoint(): void {
    const { fix } = geolocation.store.getState();
    if (fix) {
      const location = {
        uuid: uuidv4(),
        timestamp: clock.getNow().toISOString(),
        coords: {
          latitude: fix.lat,
          longitude: fix.lng,
          accuracy: fix.accuracyM,
        },
      };
      store.setState(({ locations }) => ({
        locations: [...locations, location],
      }));
    }
  }

  function scheduleHeartbeat(): void {
    clock.setTimeout(() => {
      if (isTracking()) {
        recordPoint();
      }
      scheduleHeartbeat();
    }, POINT_INTERVAL_SEC * 1000);
  }

  geolocation.store.subscribe(({ fix }, { fix: previousFix }) => {
    const hasMoved =
      fix &&
      (!previousFix || getDistanceM(previousFix, fix) >= POINT_DISTANCE_M);
    if (hasMoved && isTracking()) {
      recordPoint();
    }
  });
  // iOS gives a suspended app no heartbeat.
  if (platform === 'android') {
    scheduleHeartbeat();
  }

  const tracker = createScheduledTracker({
    async ready({ app, reset = true }) {
      if (reset) {
        store.setState({ schedule: app?.schedule ?? [] });
      }
    },
    setConfig: async ({ app }) =>
      store.setState({ schedule: app?.schedule ?? [] }),
    getState: async () => ({
      app: { schedule: store.getState().schedule },
      enabled: isTracking(),
      schedulerEnabled: store.getState().runningSchedule !== null,
    }),
    async startSchedule() {
      store.setState(state => ({
        runningSchedule: state.runningSchedule ?? state.schedule,
      }));
      if (isTracking()) {
        recordPoint();
      }
    },
    stopSchedule: async () =>
      store.setState({
        isTrackingUnscheduled: isTracking(),
        runningSchedule: null,
      }),
    stop: async () => store.setState({ isTrackingUnscheduled: false }),
    getLocations: async () => store.getState().locations,
    destroyLocation: async uuid =>
      store.setState(({ locations }) => ({
        locations: locations.filter(location => location.uuid !== uuid),
      })),
    destroyLocations: async () => store.setState({ locations: [] }),
  });
  return { ...tracker, isTracking, recordPoint };
}
