import { useStore } from 'zustand';
import { formatCount } from '../../domain/formatting/formatText';
import { useAccount, useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { getAccountState } from '../../repositories/accountStateRepository';
import { countUnsentItems } from '../../repositories/unsentItemRepository';

export interface SyncAlert {
  tone: 'warning' | 'error';
  text: string;
  action: { label: string; routeName: 'ReconnectCrm' | 'SyncStatus' };
}

export type SyncSummary = SyncAlert | { tone: 'neutral'; text: string };

/** Returns the sync status with the highest priority. */
export function useSyncSummary(): SyncSummary {
  const { syncStore } = useDependencies();
  const isOffline = useStore(
    syncStore,
    ({ isOnline, failure }) => !isOnline || failure === 'unreachable',
  );
  const hasFailed = useStore(syncStore, ({ failure }) => failure === 'error');
  const connection = useAccount()?.connection;
  const crmName = useCrmName();
  const { unsentCount = 0, permanentFailureCount = 0 } =
    useDatabaseQuery(countUnsentItems).data ?? {};
  const lastSyncedAt = useDatabaseQuery(getAccountState).data?.lastSyncedAt;
  const { formatAge } = useFormatter();
  const now = useNow();
  const detailsAction = { label: 'Details', routeName: 'SyncStatus' } as const;

  if (isOffline) {
    return {
      tone: 'warning',
      text: unsentCount > 0 ? `Offline — ${unsentCount} pending` : 'Offline',
      action: detailsAction,
    };
  }
  if (connection?.status === 'needsReauth') {
    return {
      tone: 'error',
      text: 'Logging is paused',
      action: { label: `Reconnect ${crmName}`, routeName: 'ReconnectCrm' },
    };
  }
  if (connection?.status === 'error') {
    return { tone: 'error', text: 'Logging is paused', action: detailsAction };
  }
  if (permanentFailureCount > 0) {
    return {
      tone: 'error',
      text: `${formatCount(permanentFailureCount, 'item')} didn’t reach ${crmName}`,
      action: detailsAction,
    };
  }
  if (hasFailed || connection?.error) {
    return {
      tone: 'error',
      text: 'The last sync didn’t finish',
      action: detailsAction,
    };
  }
  return {
    tone: 'neutral',
    text: lastSyncedAt
      ? `Synced ${formatAge(lastSyncedAt, now)}`
      : `Syncing ${crmName}…`,
  };
}
