import type { ActivityKind } from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import type { SqlValue } from '../services/Sqlite';
import type { FeedActivity, LocalActivity } from '../types/LocalActivity';
import { METADATA_PROPERTIES } from './metadataProperties';

const PROPERTIES = [
  ...METADATA_PROPERTIES,
  'kind',
  'contactId',
  'direction',
  'phone',
  'startedAt',
  'utcOffsetMinutes',
  'durationSec',
  'subject',
  'body',
  'outcome',
  'recipients',
  'lat',
  'lng',
  'autoLogAt',
  'promptedAt',
  'phoneExtension',
] as const;

const NEEDS_REVIEW = "activities.log_state = 'pending' AND auto_log_at IS NULL";

type Row<Activity> = Omit<Activity, 'recipients'> & { recipients: string };

export type FeedFilter = 'all' | 'toReview' | ActivityKind;

export interface DayTotals {
  callCount: number;
  talkTimeSec: number;
  emailCount: number;
}

function parseRow<Columns extends { recipients: string }>(
  row: Columns,
): Omit<Columns, 'recipients'> & { recipients: string[] } {
  return { ...row, recipients: JSON.parse(row.recipients) as string[] };
}

async function selectFeed(
  database: SqlReader,
  condition: string,
  parameters: SqlValue[],
  limit: number,
): Promise<FeedActivity[]> {
  const rows = await database.query<Row<FeedActivity>>(
    `SELECT activities.*, trim(first_name || ' ' || last_name) AS contact_name, company AS contact_company
     FROM activities LEFT JOIN contacts ON contacts.id = contact_id
     WHERE activities.log_state <> 'skipped' AND ${condition}
     ORDER BY started_at DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(parseRow);
}

export async function findActivity(
  database: SqlReader,
  id: string,
): Promise<LocalActivity | null> {
  const [row] = await database.query<Row<LocalActivity>>(
    'SELECT * FROM activities WHERE id = ?',
    [id],
  );
  return row ? parseRow(row) : null;
}

/** Newest first, without skipped activities. */
export function listActivities(
  database: SqlReader,
  filter: FeedFilter,
  limit: number,
): Promise<FeedActivity[]> {
  if (filter === 'all' || filter === 'toReview') {
    return selectFeed(
      database,
      filter === 'all' ? 'TRUE' : NEEDS_REVIEW,
      [],
      limit,
    );
  }
  return selectFeed(database, 'kind = ?', [filter], limit);
}

export function listContactActivities(
  database: SqlReader,
  contactId: string,
  limit: number,
): Promise<FeedActivity[]> {
  return selectFeed(database, 'contact_id = ?', [contactId], limit);
}

export async function listPendingCalls(
  database: SqlReader,
): Promise<LocalActivity[]> {
  const rows = await database.query<Row<LocalActivity>>(
    "SELECT * FROM activities INDEXED BY activities_pending WHERE log_state = 'pending' AND kind = 'call' ORDER BY started_at",
  );
  return rows.map(parseRow);
}

export async function countActivitiesToReview(
  database: SqlReader,
): Promise<number> {
  const [row] = await database.query<{ activityCount: number }>(
    `SELECT count(*) AS activity_count FROM activities WHERE ${NEEDS_REVIEW}`,
  );
  return row?.activityCount ?? 0;
}

export async function getDayTotals(
  database: SqlReader,
  dayStart: string,
): Promise<DayTotals | undefined> {
  const [totals] = await database.query<DayTotals>(
    `SELECT count(*) FILTER (WHERE kind = 'call') AS call_count,
            total(duration_sec) FILTER (WHERE kind = 'call') AS talk_time_sec,
            count(*) FILTER (WHERE kind = 'email' AND direction = 'out') AS email_count
     FROM activities WHERE started_at >= ? AND log_state <> 'skipped'`,
    [dayStart],
  );
  return totals;
}

export function saveActivities(
  database: SqlWriter,
  activities: LocalActivity[],
): Promise<void> {
  return upsertRows(
    database,
    'activities',
    PROPERTIES,
    activities.map(activity => ({
      ...activity,
      recipients: JSON.stringify(activity.recipients),
    })),
  );
}
