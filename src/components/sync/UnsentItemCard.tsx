import { hasDiscardableEdit, type RecordType } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, joinDetails } from '../../domain/formatting/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import type { UnsentItem } from '../../repositories/unsentItemRepository';
import { SPACING } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { LOG_STATE_BADGES } from '../activities/activityAppearance';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { RecordCard } from '../ui/RecordCard';
import { DiscardEditButton } from './DiscardEditButton';
import { RetryFooter } from './RetryFooter';

const RECORD_APPEARANCE: Record<RecordType, { label: string; icon: IconName }> =
  {
    activity: { label: 'Activity', icon: 'time-outline' },
    contact: { label: 'Contact', icon: 'person-outline' },
    task: { label: 'Task', icon: 'checkbox-outline' },
    event: { label: 'Event', icon: 'calendar-clear-outline' },
  };

export function UnsentItemCard({ item }: { item: UnsentItem }): ReactNode {
  const { recordId, recordType, attempts, error, nextAttemptAt } = item;
  const navigation = useAppNavigation();
  const { formatTime } = useFormatter();
  const { label, icon } = RECORD_APPEARANCE[recordType];
  const isDeletion = item.operation === 'delete';
  const hasFailed = item.logState === 'failed';

  function openRecord(): void {
    switch (recordType) {
      case 'activity':
        return navigation.navigate('ActivityDetail', { activityId: recordId });
      case 'contact':
        return navigation.navigate('ContactDetail', { contactId: recordId });
      case 'task':
        return navigation.navigate('TaskForm', { taskId: recordId });
      case 'event':
        return navigation.navigate('EventForm', { eventId: recordId });
    }
  }

  return (
    <RecordCard
      icon={icon}
      title={item.title}
      badge={LOG_STATE_BADGES[item.logState]}
      onPress={isDeletion ? undefined : openRecord}
      footer={
        <>
          {hasFailed && <RetryFooter recordId={recordId} error={error} />}
          {hasDiscardableEdit(item) && (
            <Row style={styles.discardRow}>
              <DiscardEditButton recordId={recordId} />
            </Row>
          )}
        </>
      }
    >
      <AppText variant="detail" color="textMuted">
        {joinDetails([
          isDeletion ? `${label} to delete` : label,
          attempts > 0 && formatCount(attempts, 'attempt'),
          nextAttemptAt && `Next try at ${formatTime(nextAttemptAt)}`,
          !hasFailed && error,
        ])}
      </AppText>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  discardRow: {
    justifyContent: 'flex-end',
    padding: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
