import { subDays } from 'date-fns';
import { isWithinWorkHours } from '../../domain/visits/isWithinWorkHours';
import {
  deleteLocationPointsBefore,
  saveLocationPoints,
} from '../../repositories/locationPointRepository';
import { LOCATION_RETENTION_DAYS } from '../../services/LocationTracker';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';

function updateTrackingHours(dependencies: AppDependencies): Promise<void> {
  const { locationTracker, permissionStore } = dependencies;
  const { bgLocation, workHours } = getUserSettings(dependencies);
  const isEnabled =
    bgLocation &&
    isAppReady(dependencies) &&
    permissionStore.getState().backgroundLocation === 'granted';
  return locationTracker.setTrackingHours(isEnabled ? workHours : null);
}

/** Deletes by id, so a point that is recorded meanwhile stays for the next import. */
async function importPoints(
  dependencies: AppDependencies,
  cutoffTime: Date,
): Promise<void> {
  const { database, locationTracker } = dependencies;
  const { workHours } = getUserSettings(dependencies);
  const points = await locationTracker.listPoints();
  await saveLocationPoints(
    database,
    points.filter(point => {
      const time = new Date(point.at);
      return time >= cutoffTime && isWithinWorkHours(time, workHours);
    }),
  );
  await locationTracker.deletePoints(points.map(point => point.id));
}

/** Deletes expired points, schedules or stops tracking, and moves the tracker's points into the database. */
export async function updateLocationTracking(
  dependencies: AppDependencies,
): Promise<void> {
  const { clock, database, locationTracker } = dependencies;
  const cutoffTime = subDays(clock.getNow(), LOCATION_RETENTION_DAYS);
  // In parallel, so that a full disk cannot keep GPS on and a tracker error cannot keep old points.
  await Promise.all([
    deleteLocationPointsBefore(database, cutoffTime),
    updateTrackingHours(dependencies),
  ]);
  if (isAppReady(dependencies)) {
    await importPoints(dependencies, cutoffTime);
  } else {
    await locationTracker.deleteAllPoints();
  }
}
