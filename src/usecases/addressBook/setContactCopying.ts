import { UserError } from '../../domain/UserError';
import type { AppDependencies } from '../AppDependencies';
import { requestPermission } from '../permissions/requestPermission';
import { updateAddressBook } from './updateAddressBook';

/** Saves the setting, then starts copying or removing without waiting for it. */
export async function setContactCopying(
  dependencies: AppDependencies,
  isOn: boolean,
): Promise<void> {
  if (isOn && !(await requestPermission(dependencies, 'contacts'))) {
    throw new UserError('Allow access to your contacts to turn this on.');
  }
  await dependencies.settingsStore.saveSettings({ copyContactsToPhone: isOn });
  updateAddressBook(dependencies).catch(dependencies.reportError);
}
