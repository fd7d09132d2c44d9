import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { BatteryNotice } from '../../components/sync/BatteryNotice';
import { SyncProblemNotice } from '../../components/sync/SyncProblemNotice';
import { SyncTimes } from '../../components/sync/SyncTimes';
import { UnsentItemCard } from '../../components/sync/UnsentItemCard';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Flex';
import { PagedList } from '../../components/ui/PagedList';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { SectionTitle } from '../../components/ui/Section';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  countUnsentItems,
  listUnsentItems,
} from '../../repositories/unsentItemRepository';
import { SPACING } from '../../theme/tokens';
import { retryAllWrites } from '../../usecases/sync/retryWrites';
import { runSyncCycle } from '../../usecases/sync/runSyncCycle';

export function SyncStatusScreen(): ReactNode {
  const dependencies = useDependencies();
  const crmName = useCrmName();
  const items = usePagedQuery(listUnsentItems);
  const { unsentCount = 0 } = useDatabaseQuery(countUnsentItems).data ?? {};
  const sync = useAction(() =>
    unsentCount > 0 ? retryAllWrites(dependencies) : runSyncCycle(dependencies),
  );
  return (
    <PushedScreen
      title="Sync status"
      hasOwnLayout
      footer={
        <Button
          label={unsentCount > 0 ? 'Retry all' : 'Sync now'}
          icon="refresh"
          onPress={sync.run}
          isLoading={sync.isRunning}
        />
      }
    >
      <PagedList
        query={items}
        getRowKey={item => item.recordId}
        header={
          <Column gap="md">
            <SyncProblemNotice />
            <PermissionNotice name="callLog" />
            <BatteryNotice />
            <SyncTimes />
          </Column>
        }
        renderRow={(item, { isFirst }) => (
          <Column gap="sm" style={styles.item}>
            {isFirst && <SectionTitle title={`Not sent (${unsentCount})`} />}
            <UnsentItemCard item={item} />
          </Column>
        )}
        emptyState={{
          icon: 'cloud-done-outline',
          message: `Everything you saved has reached ${crmName}.`,
        }}
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
});
