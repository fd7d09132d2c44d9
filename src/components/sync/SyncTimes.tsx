import type { ReactNode } from 'react';
import { useAccount, useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { findLastCallStart } from '../../repositories/seenCallRepository';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function SyncTimes(): ReactNode {
  const lastSyncAt = useAccount()?.connection?.lastSyncAt;
  const lastCallStart = useDatabaseQuery(findLastCallStart).data;
  const crmName = useCrmName();
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  return (
    <RowGroup>
      <ListRow
        icon="sync-outline"
        label={`Last sync with ${crmName}`}
        title={
          lastSyncAt ? formatDayAndTime(lastSyncAt, now) : 'Not finished yet'
        }
      />
      <ListRow
        icon="call-outline"
        label="Last call noticed"
        title={
          lastCallStart ? formatDayAndTime(lastCallStart, now) : 'None yet'
        }
      />
    </RowGroup>
  );
}
