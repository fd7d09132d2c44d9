import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ContactAction } from '../contacts/ContactAction';

export function NoteAction({ contactId }: { contactId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ContactAction
      icon="document-text"
      label="Note"
      onPress={() => navigation.navigate('DictateNote', { contactId })}
    />
  );
}
