import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ContactAction } from '../contacts/ContactAction';

export function TaskAction({ contactId }: { contactId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ContactAction
      icon="checkbox"
      label="Task"
      onPress={() => navigation.navigate('TaskForm', { contactId })}
    />
  );
}
