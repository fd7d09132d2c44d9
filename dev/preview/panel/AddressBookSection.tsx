import { getFullName } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isAppCopy } from '../../../src/domain/contacts/addressBookCopy';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelSection } from './controls';

export function AddressBookSection({
  device: { addressBook },
}: PreviewEnvironment): ReactNode {
  const { entries } = useStore(addressBook.store);
  const copyCount = entries.filter(isAppCopy).length;
  return (
    <PanelSection title="Phone contacts">
      <details>
        <summary>
          {entries.length - copyCount} personal, {copyCount} copied
        </summary>
        <ul>
          {entries.map(entry => (
            <li key={entry.id}>
              {getFullName(entry)}{' '}
              {entry.phones.map(phone => phone.number).join(', ')}
            </li>
          ))}
        </ul>
      </details>
    </PanelSection>
  );
}
