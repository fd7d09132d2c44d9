import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';

/** Schedules tracking for the work hours, or stops it. It needs no lock. */
export function updateTrackingHours(
  dependencies: AppDependencies,
): Promise<void> {
  const { locationTracker, permissionStore } = dependencies;
  const { bgLocation, workHours } = getUserSettings(dependencies);
  const isEnabled =
    bgLocation &&
    isAppReady(dependencies) &&
    permissionStore.getState().backgroundLocation === 'granted';
  return locationTracker.setTrackingHours(isEnabled ? workHours : null);
}
