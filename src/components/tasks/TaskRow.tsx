import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getDueGroup } from '../../domain/agenda/getDueGroup';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ListedTask } from '../../repositories/crmTaskRepository';
import { SIZE, SPACING } from '../../theme/tokens';
import { RetryFooter } from '../sync/RetryFooter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { Touchable } from '../ui/Touchable';
import { CheckCircle } from './CheckCircle';
import { PRIORITY_BADGES } from './priorityAppearance';

interface TaskRowProps {
  task: ListedTask;
  now: Date;
  /** Shows Undo in place of the priority. */
  canUndo: boolean;
  onToggleStatus: () => Promise<void>;
}

export function TaskRow({
  task,
  now,
  canUndo,
  onToggleStatus,
}: TaskRowProps): ReactNode {
  const navigation = useAppNavigation();
  const crmName = useCrmName();
  const { formatDay } = useFormatter();
  const hasLargeText = useHasLargeText();
  const toggleStatus = useAction(onToggleStatus);
  const { id, subject, contactName, dueDate, logState } = task;
  const isDone = task.status === 'done';
  const isOverdue = !isDone && getDueGroup(dueDate, now) === 'Overdue';

  return (
    <>
      <Row style={styles.row}>
        <CheckCircle
          label={subject}
          isChecked={isDone}
          onPress={toggleStatus.run}
        />
        <Touchable
          onPress={() => navigation.navigate('TaskForm', { taskId: id })}
          style={styles.summary}
        >
          <Column isFlexible>
            <AppText
              variant={isDone ? 'bodyMedium' : 'bodyStrong'}
              color={isDone ? 'textMuted' : 'text'}
              numberOfLines={hasLargeText ? 4 : 2}
              style={isDone && styles.doneSubject}
            >
              {subject}
            </AppText>
            <Column style={!hasLargeText && styles.detailLine}>
              {contactName ? (
                <AppText
                  variant="detail"
                  color="textMuted"
                  numberOfLines={1}
                  style={styles.contactName}
                >
                  {contactName}
                </AppText>
              ) : null}
              {contactName && dueDate && !hasLargeText ? (
                <AppText variant="detail" color="textMuted">
                  ·
                </AppText>
              ) : null}
              {dueDate ? (
                <AppText
                  variant={isOverdue ? 'detailMedium' : 'detail'}
                  color={isOverdue ? 'error' : 'textMuted'}
                >
                  {formatDay(dueDate, now)}
                </AppText>
              ) : null}
            </Column>
            {logState === 'queued' && !canUndo && (
              <IconText
                icon="cloud-upload-outline"
                variant="caption"
                color="info"
                text={`Queued for ${crmName}`}
              />
            )}
          </Column>
          {!isDone && <Badge {...PRIORITY_BADGES[task.priority]} />}
        </Touchable>
        {canUndo && (
          <Touchable
            aria-label={`Undo: ${subject}`}
            onPress={toggleStatus.run}
            style={styles.undo}
          >
            <IconText
              icon="arrow-undo-outline"
              text="Undo"
              color="primary"
              variant="labelStrong"
            />
          </Touchable>
        )}
      </Row>
      {logState === 'failed' && (
        <RetryFooter recordId={id} error={task.error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  summary: {
    flex: 1,
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  detailLine: { flexDirection: 'row', gap: SPACING.xs },
  contactName: { flexShrink: 1 },
  doneSubject: { textDecorationLine: 'line-through' },
  undo: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
