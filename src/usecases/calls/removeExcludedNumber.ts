import { without } from 'es-toolkit';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { updateUserSettings } from '../settings/updateUserSettings';

/** Logs future calls with `phone` again. Calls made while it was excluded are not imported. */
export async function removeExcludedNumber(
  dependencies: AppDependencies,
  phone: string,
): Promise<void> {
  const { settingsStore } = dependencies;
  await settingsStore.saveSettings({
    privateExcludedNumbers: without(
      settingsStore.getState().privateExcludedNumbers,
      phone,
    ),
  });
  if (getUserSettings(dependencies).excludedNumbers.includes(phone)) {
    await updateUserSettings(dependencies, {
      isExcludedByNumber: { [phone]: false },
    });
  }
}
