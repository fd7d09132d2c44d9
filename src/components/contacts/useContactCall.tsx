import {
  getFullName,
  type Contact,
  type ContactPhone,
} from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import {
  dialContact,
  getDialableNumber,
} from '../../usecases/calls/dialContact';
import { ActionSheet } from '../ui/ActionSheet';
import { formatContactPhone, PHONE_APPEARANCE } from './phoneAppearance';

interface ContactCall {
  /** Dials the contact's only number, or asks which one. */
  callContact: (contact: Contact) => void;
  dialPhone: (contact: Contact, phone: ContactPhone) => void;
  /** Must be rendered by the caller. */
  numberSheet: ReactNode;
}

export function listDialablePhones(contact: Contact): ContactPhone[] {
  return contact.phones.filter(phone => getDialableNumber(phone).digits !== '');
}

export function useContactCall(): ContactCall {
  const dependencies = useDependencies();
  const formatter = useFormatter();
  const [sheetContact, setSheetContact] = useState<Contact | null>(null);
  const dial = useAction((contact: Contact, phone: ContactPhone) =>
    dialContact(dependencies, contact.id, phone),
  );

  function callContact(contact: Contact): void {
    const [phone, ...otherPhones] = listDialablePhones(contact);
    if (otherPhones.length > 0) {
      setSheetContact(contact);
    } else if (phone) {
      dial.run(contact, phone);
    }
  }

  const numberSheet = sheetContact && (
    <ActionSheet
      title={`Call ${getFullName(sheetContact)}`}
      onClose={() => setSheetContact(null)}
      actions={listDialablePhones(sheetContact).map(phone => ({
        icon: PHONE_APPEARANCE[phone.label].icon,
        label: formatContactPhone(phone, formatter),
        description: PHONE_APPEARANCE[phone.label].label,
        onPress: () => dial.run(sheetContact, phone),
      }))}
    />
  );

  return { callContact, dialPhone: dial.run, numberSheet };
}
