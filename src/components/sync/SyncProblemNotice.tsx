import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount, useCrmName } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { Notice } from '../ui/Notice';

/** Shows the first failure among the network, the server, the CRM connection and the last sync. */
export function SyncProblemNotice(): ReactNode {
  const { isOnline, failure } = useStore(useDependencies().syncStore);
  const navigation = useAppNavigation();
  const connection = useAccount()?.connection;
  const crmName = useCrmName();

  if (!isOnline || failure === 'unreachable') {
    return (
      <Notice
        icon="cloud-offline-outline"
        text={
          isOnline
            ? 'Afterdial’s server can’t be reached. Your work is kept on this phone.'
            : 'You’re offline. Your work is sent when you’re back online.'
        }
      />
    );
  }
  if (connection && connection.status !== 'connected') {
    return (
      <Notice
        tone="error"
        text={`Logging is paused. ${connection.error ?? `Sign in to ${crmName} again.`}`}
        action={{
          label: 'Reconnect',
          onPress: () => navigation.navigate('ReconnectCrm'),
        }}
      />
    );
  }
  const cause = failure
    ? 'Something went wrong in Afterdial.'
    : connection?.error;
  return cause ? (
    <Notice tone="error" text={`The last sync didn’t finish. ${cause}`} />
  ) : null;
}
