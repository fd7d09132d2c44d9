import type { ReactNode } from 'react';
import { EditContactForm } from '../../components/contacts/EditContactForm';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import { useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findCurrentContact } from '../../repositories/contactRepository';
import type { ScreenProps } from '../../types/navigation';

export function EditContactScreen({
  route,
}: ScreenProps<'EditContact'>): ReactNode {
  const query = useDatabaseQuery(findCurrentContact, route.params.contactId);
  const crmName = useCrmName();
  return query.data ? (
    <EditContactForm contact={query.data} />
  ) : (
    <RecordPlaceholder
      title="Edit contact"
      query={query}
      missingMessage={`This contact is no longer in ${crmName}.`}
    />
  );
}
