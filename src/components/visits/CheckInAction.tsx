import type { Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findOpenVisit } from '../../repositories/visitRepository';
import { ContactAction } from '../contacts/ContactAction';
import { useCheckIn } from './useCheckIn';
import { useCheckOut } from './useCheckOut';

export function CheckInAction({ contact }: { contact: Contact }): ReactNode {
  const openVisit = useDatabaseQuery(findOpenVisit).data;
  const checkIn = useCheckIn();
  const checkOut = useCheckOut();
  if (openVisit?.contactId === contact.id) {
    return (
      <ContactAction icon="exit" label="Check out" onPress={checkOut.run} />
    );
  }
  return (
    <ContactAction
      icon="location"
      label={checkIn.isRunning ? 'Locating' : 'Check in'}
      isDisabled={checkIn.isRunning}
      onPress={() => checkIn.run(contact)}
    />
  );
}
