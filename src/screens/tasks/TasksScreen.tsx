import type { TaskFields } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '../../components/app/TabScreen';
import { CompletedTaskList } from '../../components/tasks/CompletedTaskList';
import { OpenTaskList } from '../../components/tasks/OpenTaskList';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { countOpenTasks } from '../../repositories/crmTaskRepository';
import { SPACING } from '../../theme/tokens';

export function TasksScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const [status, setStatus] = useState<TaskFields['status']>('open');
  const openCount = useDatabaseQuery(countOpenTasks).data;

  return (
    <TabScreen title="Tasks" hasOwnLayout>
      <View style={styles.segments}>
        <SegmentedControl
          options={[
            {
              value: 'open',
              label:
                openCount === undefined
                  ? 'Open'
                  : `Open (${formatNumber(openCount)})`,
            },
            { value: 'done', label: 'Completed' },
          ]}
          selectedValue={status}
          onSelect={setStatus}
        />
      </View>
      {status === 'open' ? <OpenTaskList /> : <CompletedTaskList />}
      <FloatingButton
        accessibilityLabel="New task"
        onPress={() => navigation.navigate('TaskForm', {})}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
