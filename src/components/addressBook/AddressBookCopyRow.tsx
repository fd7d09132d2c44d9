import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { usePermission } from '../../hooks/usePermission';
import { setAddressBookCopying } from '../../usecases/addressBook/setAddressBookCopying';
import { MAX_COPIED_CONTACT_COUNT } from '../../usecases/addressBook/updateAddressBook';
import { PERMISSION_DESCRIPTIONS } from '../permissions/permissionDescriptions';
import { SwitchRow } from '../ui/SwitchRow';

export function AddressBookCopyRow(): ReactNode {
  const dependencies = useDependencies();
  const { askConfirmation } = useFeedback();
  const { formatNumber } = useFormatter();
  const isOn = useStore(
    dependencies.settingsStore,
    settings => settings.copyContactsToPhone,
  );
  const isPermitted = usePermission('contacts') === 'granted';

  function confirmCopying(): Promise<boolean> {
    return askConfirmation({
      icon: 'people-outline',
      title: 'Copy contacts to this phone?',
      message:
        'They go to your phone’s default contacts account, which may be a personal one. Turning this off or signing out removes them.',
      confirmLabel: 'Copy',
    });
  }

  const changeSetting = useAction(async (shouldCopy: boolean) => {
    if (!shouldCopy || (await confirmCopying())) {
      await setAddressBookCopying(dependencies, shouldCopy);
    }
  });

  return (
    <SwitchRow
      icon="people-outline"
      title="Copy contacts to phone"
      description={
        isOn && !isPermitted
          ? PERMISSION_DESCRIPTIONS.contacts.offMessage
          : `The ${formatNumber(MAX_COPIED_CONTACT_COUNT)} most recently active`
      }
      isOn={isOn}
      onChange={changeSetting.run}
    />
  );
}
