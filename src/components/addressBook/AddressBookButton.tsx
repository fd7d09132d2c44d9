import type { ContactFormValues } from '@afterdial/contracts';
import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { findCardPhones } from '../../domain/businessCard/findCardPhones';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import type { AddressBookEntry } from '../../types/AddressBookEntry';
import { listPersonalEntries } from '../../usecases/addressBook/listPersonalEntries';
import { TextButton } from '../ui/TextButton';
import { AddressBookPicker } from './AddressBookPicker';

export function AddressBookButton({
  onSelect,
}: {
  onSelect: (values: Partial<ContactFormValues>) => void;
}): ReactNode {
  const dependencies = useDependencies();
  const [entries, setEntries] = useState<AddressBookEntry[] | null>(null);
  const openPicker = useAction(async () =>
    setEntries(await listPersonalEntries(dependencies)),
  );

  function selectEntry(entry: AddressBookEntry): void {
    setEntries(null);
    onSelect({
      ...pick(entry, ['firstName', 'lastName', 'company', 'title']),
      // The phone's labels are free text in its own language, like those on a card.
      ...findCardPhones(
        entry.phones.map(({ label, number }) => `${label} ${number}`),
        dependencies.locale.getRegionCode(),
      ),
      email: entry.emails[0] ?? '',
    });
  }

  return (
    <>
      <TextButton
        label="From phone contacts"
        onPress={openPicker.run}
        isDisabled={openPicker.isRunning}
      />
      {entries && (
        <AddressBookPicker
          entries={entries}
          onSelect={selectEntry}
          onClose={() => setEntries(null)}
        />
      )}
    </>
  );
}
