import { getNextAttemptAt } from '@afterdial/contracts';
import { addDays } from 'date-fns';
import { BackendError, hasBackendErrorKind } from '../../api/BackendError';
import {
  findNextUpload,
  setUploadState,
  type CardScan,
} from '../../repositories/cardScanRepository';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';

async function uploadImage(
  { backend, cardImages, clock, database, reportError }: AppDependencies,
  scan: CardScan,
): Promise<void> {
  const attempts = scan.attempts + 1;
  try {
    const { path } = await backend.uploadMedia(
      scan.id,
      cardImages.getUploadFile(scan.imagePath),
    );
    await setUploadState(database, scan.id, {
      mediaPath: path,
      attempts,
      nextAttemptAt: null,
    });
  } catch (error) {
    if (!(error instanceof BackendError)) {
      reportError(error);
    }
    // An upload has no Retry button, so it continues daily after the usual schedule.
    const retryAt =
      getNextAttemptAt(attempts, clock.getNow()) ?? addDays(clock.getNow(), 1);
    await setUploadState(database, scan.id, {
      mediaPath: null,
      attempts,
      nextAttemptAt: hasBackendErrorKind(error, ['rejected'])
        ? null
        : retryAt.toISOString(),
    });
  }
}

/** Uploads the due images of saved leads, one at a time. */
export function uploadCardImages(dependencies: AppDependencies): Promise<void> {
  const { clock, database, network } = dependencies;
  return dependencies.runWithUploadLock(async () => {
    while (isAppReady(dependencies) && (await network.isOnline())) {
      const scan = await findNextUpload(database, clock.getNow());
      if (!scan) {
        return;
      }
      await uploadImage(dependencies, scan);
    }
  });
}
