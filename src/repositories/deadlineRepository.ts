import type { SqlReader, SqlWriter } from '../database/Database';

/** The earliest time of each kind of work, or null when there is none. */
interface Deadlines {
  autoLogAt: string | null;
  sendAt: string | null;
}

/** A write that has never failed is due `now`. One that waits for a lead follows that lead's deadline. */
export async function getDeadlines(
  database: SqlReader,
  now: Date,
): Promise<Deadlines> {
  const [deadlines] = await database.query<Deadlines>(
    `SELECT (SELECT min(auto_log_at) FROM activities WHERE log_state = 'pending') AS auto_log_at,
            min(coalesce(write_queue.next_attempt_at, ?)) AS send_at
     FROM write_queue
     LEFT JOIN activities ON activities.id = record_id
     LEFT JOIN tasks ON tasks.id = record_id
     LEFT JOIN events ON events.id = record_id
     WHERE (write_queue.next_attempt_at IS NOT NULL OR write_queue.log_state = 'queued')
       AND coalesce(activities.contact_id, tasks.contact_id, events.contact_id, '')
         NOT IN (SELECT record_id FROM write_queue WHERE operation = 'create')`,
    [now.toISOString()],
  );
  return deadlines ?? { autoLogAt: null, sendAt: null };
}

/** Moves each deadline that is later than its limit to that limit. */
export async function limitDeadlines(
  database: SqlWriter,
  limits: Record<keyof Deadlines, Date>,
): Promise<void> {
  await database.execute(
    "UPDATE activities SET auto_log_at = ?1 WHERE log_state = 'pending' AND auto_log_at > ?1",
    [limits.autoLogAt.toISOString()],
  );
  await database.execute(
    'UPDATE write_queue SET next_attempt_at = ?1 WHERE next_attempt_at > ?1',
    [limits.sendAt.toISOString()],
  );
}
