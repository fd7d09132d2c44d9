import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { getDueGroup } from '../../domain/agenda/getDueGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  listOpenTasks,
  type ListedTask,
} from '../../repositories/crmTaskRepository';
import { setTaskStatus } from '../../usecases/tasks/setTaskStatus';
import { PagedList } from '../ui/PagedList';
import { TaskGroupCell } from './TaskGroupCell';
import { TaskRow } from './TaskRow';

/** A task that is completed here stays in its row, with Undo, until the user leaves the list. */
export function OpenTaskList(): ReactNode {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const now = useNow();
  const [undoableIds, setUndoableIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setUndoableIds([]), []));
  // `undoableIds` is not the query's filter, because a new filter returns to the first page.
  const query = usePagedQuery((database, limit) =>
    listOpenTasks(database, undoableIds, limit),
  );
  const tasks = query.data?.filter(
    task => task.status === 'open' || undoableIds.includes(task.id),
  );

  function toggleStatus({ id, status }: ListedTask): Promise<void> {
    setUndoableIds(ids => [...ids, id]);
    return setTaskStatus(dependencies, id, status === 'open' ? 'done' : 'open');
  }

  return (
    <PagedList
      query={{ ...query, data: tasks }}
      getRowKey={task => task.id}
      getGroupKey={task => getDueGroup(task.dueDate, now)}
      renderRow={(task, position) => (
        <TaskGroupCell {...position}>
          <TaskRow
            task={task}
            now={now}
            canUndo={task.status === 'done'}
            onToggleStatus={() => toggleStatus(task)}
          />
        </TaskGroupCell>
      )}
      emptyState={{
        icon: 'checkmark-done-outline',
        message: 'No open tasks. Add one, or choose a follow-up after a call.',
        action: {
          label: 'Add a task',
          icon: 'add',
          onPress: () => navigation.navigate('TaskForm', {}),
        },
      }}
    />
  );
}
