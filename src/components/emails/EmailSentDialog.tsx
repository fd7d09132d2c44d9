import { getFullName } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useUserSettings } from '../../hooks/useUserSettings';
import { findContact } from '../../repositories/contactRepository';
import { AppDialog } from '../ui/AppDialog';

interface EmailSentDialogProps {
  contactId: string | null;
  onAnswer: (wasSent: boolean) => void;
  onDismiss: () => void;
}

export function EmailSentDialog({
  contactId,
  onAnswer,
  onDismiss,
}: EmailSentDialogProps): ReactNode {
  const { autoLogEmails } = useUserSettings();
  const crmName = useCrmName();
  const contact = useDatabaseQuery(findContact, contactId).data;
  const destination = contact
    ? `${crmName} under ${getFullName(contact)}`
    : crmName;
  return (
    <AppDialog
      icon="paper-plane-outline"
      title="Did you send this email?"
      message={
        autoLogEmails
          ? `If you did, we’ll log it to ${destination}.`
          : 'If you did, it waits under To review until you log it.'
      }
      cancelLabel="Not sent"
      confirmLabel={autoLogEmails ? 'Yes, log it' : 'Yes, I did'}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
      onDismiss={onDismiss}
    />
  );
}
