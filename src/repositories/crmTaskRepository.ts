import type { Task } from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import { METADATA_PROPERTIES } from './metadataProperties';

const PROPERTIES = [
  ...METADATA_PROPERTIES,
  'subject',
  'dueDate',
  'priority',
  'status',
  'contactId',
] as const;

export async function findTask(
  database: SqlReader,
  id: string,
): Promise<Task | null> {
  const [task] = await database.query<Task>(
    'SELECT * FROM tasks WHERE id = ?',
    [id],
  );
  return task ?? null;
}

export function saveTasks(database: SqlWriter, tasks: Task[]): Promise<void> {
  return upsertRows(database, 'tasks', PROPERTIES, tasks);
}
