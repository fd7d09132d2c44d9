import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';

/** Returns null when the call has no follow-up task, or that task was deleted. */
export async function findFollowUpTaskId(
  database: SqlReader,
  callId: string,
): Promise<string | null> {
  const [row] = await database.query<{ taskId: string }>(
    'SELECT task_id FROM follow_ups JOIN tasks ON id = task_id WHERE call_id = ?',
    [callId],
  );
  return row?.taskId ?? null;
}

export function saveFollowUpTaskId(
  database: SqlWriter,
  callId: string,
  taskId: string,
): Promise<void> {
  return upsertRows(
    database,
    'follow_ups',
    ['callId', 'taskId'],
    [{ callId, taskId }],
  );
}
