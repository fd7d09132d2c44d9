import type { ReactNode } from 'react';
import { ConnectCrmForm } from '../../components/connection/ConnectCrmForm';
import { TitleBar } from '../../components/ui/TitleBar';
import { useCrmName } from '../../hooks/useAccount';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../types/navigation';

export function ReconnectCrmScreen({
  navigation,
}: ScreenProps<'ReconnectCrm'>): ReactNode {
  const { showMessage } = useFeedback();
  const crmName = useCrmName();
  return (
    <ConnectCrmForm
      header={
        <TitleBar
          title={`Reconnect ${crmName}`}
          onClose={() => navigation.goBack()}
        />
      }
      introduction="Sign in as the same user, and everything that is waiting gets logged."
      onConnected={connectedCrmName => {
        showMessage(`Connected to ${connectedCrmName}`);
        navigation.goBack();
      }}
    />
  );
}
