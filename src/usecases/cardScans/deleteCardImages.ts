import { subHours } from 'date-fns';
import { difference } from 'es-toolkit';
import {
  deleteUnsavedCardScan,
  deleteUnusedCardScans,
  listCardImagePaths,
} from '../../repositories/cardScanRepository';
import type { AppDependencies } from '../AppDependencies';

// Closing the form deletes its scan. This limit covers an app that was killed with the form open.
const UNSAVED_SCAN_LIFETIME_HOURS = 12;

/** Deletes every image that no scan needs: all of them after a sign-out or a change of organization. */
export async function deleteUnusedCardImages({
  authStore,
  cardImages,
  clock,
  database,
}: AppDependencies): Promise<void> {
  const storedPaths = await cardImages.listImagePaths();
  if (storedPaths.length === 0) {
    return;
  }
  await deleteUnusedCardScans(
    database,
    subHours(clock.getNow(), UNSAVED_SCAN_LIFETIME_HOURS),
  );
  // An expired session or subscription keeps its account, and with it the images not yet uploaded.
  const usedPaths = authStore.getState().account
    ? await listCardImagePaths(database)
    : [];
  for (const imagePath of difference(storedPaths, usedPaths)) {
    await cardImages.deleteImage(imagePath);
  }
}

/** Deletes a scan and its image, unless it has become a lead. */
export async function discardCardScan(
  dependencies: AppDependencies,
  cardScanId: string,
): Promise<void> {
  await deleteUnsavedCardScan(dependencies.database, cardScanId);
  await dependencies.runWithIntegrationLock(() =>
    deleteUnusedCardImages(dependencies),
  );
}
