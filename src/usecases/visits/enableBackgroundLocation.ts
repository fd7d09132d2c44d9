import { UserError } from '../../domain/UserError';
import type { AppDependencies } from '../AppDependencies';
import { requestPermission } from '../permissions/requestPermission';
import { updateUserSettings } from '../settings/updateUserSettings';

export async function enableBackgroundLocation(
  dependencies: AppDependencies,
): Promise<void> {
  // Both systems grant background location only after foreground location.
  const isGranted =
    (await requestPermission(dependencies, 'location')) &&
    (await requestPermission(dependencies, 'backgroundLocation'));
  if (!isGranted) {
    const optionName =
      dependencies.platform === 'ios' ? 'Always' : 'Allow all the time';
    throw new UserError(
      `Set Afterdial’s location access to “${optionName}”, then turn this on again.`,
    );
  }
  await updateUserSettings(dependencies, { bgLocation: true });
}
