import { sql } from 'kysely';
import type { Database } from '../../server/src/database/schema.ts';

/** Makes every future job due `durationMs` earlier. Jobs run on PostgreSQL's clock, which cannot be moved. */
export async function rescheduleJobs(
  database: Database,
  durationMs: number,
): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ${durationMs} * interval '1 millisecond')
    from graphile_worker.jobs where run_at > now()
  `.execute(database);
}
