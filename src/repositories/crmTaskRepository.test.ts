import { buildTask } from '../../dev/testing/agendaBuilders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { listTableReads } from '../../dev/testing/listTableReads';
import {
  listCompletedTasks,
  listOpenTasks,
  saveTasks,
} from './crmTaskRepository';

it('orders open tasks by due date and then priority, with undated ones last', async () => {
  const { database } = await createTestApp();
  await saveTasks(database, [
    buildTask({ subject: 'Undated', priority: 'high' }),
    buildTask({ subject: 'Low', dueDate: '2027-01-15', priority: 'low' }),
    buildTask({ subject: 'Normal', dueDate: '2027-01-15' }),
    buildTask({ subject: 'Urgent', dueDate: '2027-01-15', priority: 'high' }),
    buildTask({ subject: 'Overdue', dueDate: '2027-01-12' }),
    buildTask({ subject: 'Done', status: 'done' }),
  ]);

  const tasks = await listOpenTasks(database, [], 50);

  expect(tasks.map(task => task.subject)).toEqual([
    'Overdue',
    'Urgent',
    'Normal',
    'Low',
    'Undated',
  ]);
});

it('reads the first page of open tasks from its index', async () => {
  const { database } = await createTestApp();

  expect(
    await listTableReads(database, 'tasks', reader =>
      listOpenTasks(reader, [], 50),
    ),
  ).toEqual([
    'SEARCH tasks USING INDEX sqlite_autoindex_tasks_1 (id=?)',
    'SCAN tasks USING INDEX tasks_open',
  ]);
});

it('reads the first page of completed tasks from its index', async () => {
  const { database } = await createTestApp();

  expect(
    await listTableReads(database, 'tasks', reader =>
      listCompletedTasks(reader, 50),
    ),
  ).toEqual(['SCAN tasks USING INDEX tasks_done']);
});
