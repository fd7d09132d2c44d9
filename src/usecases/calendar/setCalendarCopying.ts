import { UserError } from '../../domain/UserError';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';
import { requestPermission } from '../permissions/requestPermission';

/** Changes the setting `copyEventsToCalendar`. It stays off unless the user allows calendar access. */
export async function setCalendarCopying(
  dependencies: AppDependencies,
  isEnabled: boolean,
): Promise<void> {
  const { phoneCalendar, settingsStore } = dependencies;
  if (isEnabled && !(await requestPermission(dependencies, 'calendar'))) {
    throw new UserError('Allow calendar access to copy events to your phone.');
  }
  if (isEnabled && !(await phoneCalendar.hasWritableCalendar())) {
    throw new UserError(
      'This phone has no calendar to copy to. Add a calendar account in its settings.',
    );
  }
  await settingsStore.saveSettings({ copyEventsToCalendar: isEnabled });
  await updateDeviceIntegrations(dependencies);
}
