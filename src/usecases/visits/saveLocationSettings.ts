import type { UserSettings } from '@afterdial/contracts';
import type { AppDependencies } from '../AppDependencies';
import { updateUserSettings } from '../settings/updateUserSettings';
import { updateTrackingHours } from './updateTrackingHours';

/** Applies `changes` to the tracker at once, because the sync that would apply them can take minutes. */
export async function saveLocationSettings(
  dependencies: AppDependencies,
  changes: Partial<Pick<UserSettings, 'bgLocation' | 'workHours'>>,
): Promise<void> {
  await updateUserSettings(dependencies, changes);
  await updateTrackingHours(dependencies);
}
