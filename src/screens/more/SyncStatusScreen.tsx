import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LOG_STATE_BADGES } from '../../components/activities/activityAppearance';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listUnsentItems } from '../../repositories/unsentItemRepository';
import { SPACING } from '../../theme/tokens';
import { retryAllWrites } from '../../usecases/sync/retryWrites';

export function SyncStatusScreen(): ReactNode {
  const dependencies = useDependencies();
  const crmName = useCrmName();
  const items = usePagedQuery(
    (database, _filter, limit) => listUnsentItems(database, limit),
    null,
  );
  const retryAll = useAction(() => retryAllWrites(dependencies));
  return (
    <PushedScreen
      title="Sync status"
      hasOwnLayout
      footer={
        <Button
          label="Retry all"
          icon="refresh"
          onPress={retryAll.run}
          isLoading={retryAll.isRunning}
        />
      }
    >
      <PagedList
        query={items}
        getRowKey={item => item.recordId}
        renderRow={({ title, logState, error }) => (
          <Card
            tone={LOG_STATE_BADGES[logState].tone}
            isPadded
            style={styles.item}
          >
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="detail" color="textMuted">
              {error ?? LOG_STATE_BADGES[logState].label}
            </AppText>
          </Card>
        )}
        emptyState={{
          icon: 'cloud-done-outline',
          message: `Everything has reached ${crmName}.`,
        }}
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
});
