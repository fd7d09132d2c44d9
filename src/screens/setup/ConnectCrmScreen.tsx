import type { ReactNode } from 'react';
import { ConnectCrmForm } from '../../components/connection/ConnectCrmForm';
import { SetupHeader } from '../../components/setup/SetupHeader';
import { TextButton } from '../../components/ui/TextButton';
import { useSignOut } from '../../hooks/useSignOut';

export function ConnectCrmScreen(): ReactNode {
  const signOut = useSignOut();
  return (
    <ConnectCrmForm
      header={<SetupHeader stepNumber={1} title="Connect your CRM" />}
      introduction="Choose where calls and emails are logged. Contacts, tasks and meetings sync too."
      secondaryAction={
        <TextButton label="Sign out" color="textMuted" onPress={signOut.run} />
      }
    />
  );
}
