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

const LISTED_TASKS = `SELECT *, (SELECT trim(first_name || ' ' || last_name) FROM contacts WHERE id = contact_id) AS contact_name FROM tasks`;
/** Equals the columns of the index tasks_open. */
const OPEN_ORDER =
  "due_date IS NULL, due_date, priority <> 'high', priority = 'low', subject, id";

export interface ListedTask extends Task {
  contactName: string | null;
}

export async function findTask(
  database: SqlReader,
  id: string | null,
): Promise<Task | null> {
  const [task] = await database.query<Task>(
    'SELECT * FROM tasks WHERE id = ?',
    [id],
  );
  return task ?? null;
}

/** By due date, then by priority. The tasks in `includedIds` keep their position even when they are done. */
export function listOpenTasks(
  database: SqlReader,
  includedIds: string[],
  limit: number,
): Promise<ListedTask[]> {
  return database.query(
    `${LISTED_TASKS} WHERE id IN (
       SELECT id FROM (SELECT id FROM tasks WHERE status = 'open' ORDER BY ${OPEN_ORDER} LIMIT ?)
       UNION ALL SELECT value FROM json_each(?)
     ) ORDER BY ${OPEN_ORDER} LIMIT ?`,
    [limit, JSON.stringify(includedIds), limit],
  );
}

/** The most recently changed first. */
export function listCompletedTasks(
  database: SqlReader,
  limit: number,
): Promise<ListedTask[]> {
  return database.query(
    `${LISTED_TASKS} WHERE status = 'done' ORDER BY updated_at DESC LIMIT ?`,
    [limit],
  );
}

export async function countOpenTasks(database: SqlReader): Promise<number> {
  const [row] = await database.query<{ taskCount: number }>(
    "SELECT count(*) AS task_count FROM tasks WHERE status = 'open'",
  );
  return row?.taskCount ?? 0;
}

export function saveTasks(database: SqlWriter, tasks: Task[]): Promise<void> {
  return upsertRows(database, 'tasks', PROPERTIES, tasks);
}
