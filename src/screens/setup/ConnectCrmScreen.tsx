import type { ReactNode } from 'react';
import { ConnectCrmForm } from '../../components/connection/ConnectCrmForm';
import { SetupHeader } from '../../components/setup/SetupHeader';
import { TextButton } from '../../components/ui/TextButton';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useSignOut } from '../../hooks/useSignOut';

export function ConnectCrmScreen(): ReactNode {
  const signOut = useSignOut();
  const deleteAccount = useAccountDeletion();
  return (
    <ConnectCrmForm
      header={<SetupHeader stepNumber={1} title="Connect your CRM" />}
      introduction="Choose where calls and emails are logged. Contacts, tasks and meetings sync too."
      secondaryActions={
        <>
          <TextButton
            label="Sign out"
            color="textMuted"
            onPress={signOut.run}
          />
          <TextButton
            label="Delete account"
            color="textMuted"
            onPress={deleteAccount.run}
          />
        </>
      }
    />
  );
}
