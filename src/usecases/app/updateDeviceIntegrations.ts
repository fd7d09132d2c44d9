import { updateAddressBook } from '../addressBook/updateAddressBook';
import type { AppDependencies } from '../AppDependencies';
import { updateCalendarCopies } from '../calendar/updateCalendarCopies';
import { updateCallerId } from '../callerId/updateCallerId';
import { deleteUnusedCardImages } from '../cardScans/deleteCardImages';
import { uploadCardImages } from '../cardScans/uploadCardImages';
import { updateLocationTracking } from '../visits/updateLocationTracking';
import { isAppReady } from './isAppReady';
import { scheduleWakes } from './scheduleWakes';

async function cancelNotificationsUnlessReady(
  dependencies: AppDependencies,
): Promise<void> {
  if (!isAppReady(dependencies)) {
    await dependencies.notifications.cancelAllNotifications();
  }
}

/** These can take minutes, so each has a lock of its own and nothing waits for it. */
async function startSlowUpdaters(dependencies: AppDependencies): Promise<void> {
  updateAddressBook(dependencies).catch(dependencies.reportError);
  uploadCardImages(dependencies).catch(dependencies.reportError);
}

/** Each is idempotent and cheap when nothing has changed, and undoes its work when its feature is off. */
const INTEGRATION_UPDATERS = [
  scheduleWakes,
  cancelNotificationsUnlessReady,
  updateLocationTracking,
  updateCalendarCopies,
  updateCallerId,
  deleteUnusedCardImages,
  startSlowUpdaters,
];

/**
 * Makes everything outside the app's database agree with the current records, settings, permissions
 * and session. It runs after each sync, and one updater's failure does not stop the others.
 */
export function updateDeviceIntegrations(
  dependencies: AppDependencies,
): Promise<void> {
  return dependencies.runWithIntegrationLock(async () => {
    for (const updateIntegration of INTEGRATION_UPDATERS) {
      await updateIntegration(dependencies).catch(dependencies.reportError);
    }
  });
}
