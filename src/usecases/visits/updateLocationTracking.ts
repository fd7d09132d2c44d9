import { subDays } from 'date-fns';
import { isWithinWorkHours } from '../../domain/isWithinWorkHours';
import {
  deleteLocationPointsBefore,
  saveLocationPoints,
} from '../../repositories/locationPointRepository';
import { LOCATION_RETENTION_DAYS } from '../../services/LocationTracker';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';

/** Deletes by id, so a point that is recorded meanwhile stays for the next import. */
async function importPoints(dependencies: AppDependencies): Promise<void> {
  const { database, locationTracker } = dependencies;
  const { workHours } = getUserSettings(dependencies);
  const points = await locationTracker.listPoints();
  await saveLocationPoints(
    database,
    points.filter(point => isWithinWorkHours(new Date(point.at), workHours)),
  );
  await locationTracker.deletePoints(points.map(point => point.id));
}

/** Schedules or stops tracking, moves the tracker's points into the database, and deletes expired ones. */
export async function updateLocationTracking(
  dependencies: AppDependencies,
): Promise<void> {
  const { clock, database, locationTracker, permissionStore } = dependencies;
  await deleteLocationPointsBefore(
    database,
    subDays(clock.getNow(), LOCATION_RETENTION_DAYS),
  );
  if (isAppReady(dependencies)) {
    const { bgLocation, workHours } = getUserSettings(dependencies);
    const isAllowed =
      permissionStore.getState().backgroundLocation === 'granted';
    await locationTracker.setTrackingHours(
      bgLocation && isAllowed ? workHours : null,
    );
    await importPoints(dependencies);
  } else {
    await locationTracker.setTrackingHours(null);
    await locationTracker.deleteAllPoints();
  }
}
