import { UserError } from '../../domain/UserError';
import type { AppDependencies } from '../AppDependencies';
import { requestPermission } from '../permissions/requestPermission';
import { updateAddressBook } from './updateAddressBook';

/** Saves the setting, then starts copying or removing without waiting for it. */
export async function setAddressBookCopying(
  dependencies: AppDependencies,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled && !(await requestPermission(dependencies, 'contacts'))) {
    throw new UserError('Allow access to your contacts to turn this on.');
  }
  await dependencies.settingsStore.saveSettings({
    copyContactsToPhone: isEnabled,
  });
  updateAddressBook(dependencies).catch(dependencies.reportError);
}
