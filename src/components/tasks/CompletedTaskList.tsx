import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listCompletedTasks } from '../../repositories/crmTaskRepository';
import { setTaskStatus } from '../../usecases/tasks/setTaskStatus';
import { PagedList } from '../ui/PagedList';
import { TaskGroupCell } from './TaskGroupCell';
import { TaskRow } from './TaskRow';

export function CompletedTaskList(): ReactNode {
  const dependencies = useDependencies();
  const { showMessage } = useFeedback();
  const now = useNow();
  const query = usePagedQuery(listCompletedTasks);
  const undoReopen = useAction((taskId: string) =>
    setTaskStatus(dependencies, taskId, 'done'),
  );

  async function reopenTask(taskId: string): Promise<void> {
    await setTaskStatus(dependencies, taskId, 'open');
    showMessage('Task reopened.', {
      label: 'Undo',
      onPress: () => undoReopen.run(taskId),
    });
  }

  return (
    <PagedList
      query={query}
      getRowKey={task => task.id}
      renderRow={(task, position) => (
        <TaskGroupCell {...position}>
          <TaskRow
            task={task}
            now={now}
            canUndo={false}
            onToggleStatus={() => reopenTask(task.id)}
          />
        </TaskGroupCell>
      )}
      emptyState={{
        icon: 'checkbox-outline',
        message:
          'No completed tasks yet. Tap an open task’s circle to complete it.',
      }}
    />
  );
}
