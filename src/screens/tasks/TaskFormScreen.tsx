import type { ReactNode } from 'react';
import { TaskForm } from '../../components/tasks/TaskForm';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findTask } from '../../repositories/crmTaskRepository';
import type { ScreenProps } from '../../types/navigation';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactNode {
  const { taskId = null, contactId = null } = route.params;
  const query = useDatabaseQuery(findTask, taskId);
  if (taskId && !query.data) {
    return (
      <RecordPlaceholder
        title="Edit task"
        query={query}
        missingMessage="This task was deleted."
      />
    );
  }
  return (
    <TaskForm
      key={query.data?.id}
      task={query.data ?? null}
      defaultContactId={contactId}
    />
  );
}
