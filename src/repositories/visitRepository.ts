import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import type { SqlValue } from '../services/Sqlite';

interface Visit {
  id: string;
  contactId: string;
  checkInAt: string;
  checkOutAt: string | null;
  /** Where the user was at the check-in. Null when the phone had no fix. */
  lat: number | null;
  lng: number | null;
  activityId: string;
}

export interface NamedVisit extends Visit {
  /** The contact's company, or else name. Null when the contact has been deleted. */
  siteName: string | null;
}

/** The activity's contact takes precedence, because it follows edits, merges and lead conversions. */
function selectVisits(
  database: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<NamedVisit[]> {
  return database.query<NamedVisit>(
    `SELECT visits.id, check_in_at, check_out_at, visits.lat, visits.lng, activity_id,
            coalesce(activities.contact_id, visits.contact_id) AS contact_id,
            coalesce(nullif(company, ''), trim(first_name || ' ' || last_name)) AS site_name
     FROM visits
     JOIN activities ON activities.id = activity_id
     LEFT JOIN contacts ON contacts.id = coalesce(activities.contact_id, visits.contact_id)
     WHERE ${condition} ORDER BY check_in_at`,
    parameters,
  );
}

export async function findOpenVisit(
  database: SqlReader,
): Promise<NamedVisit | null> {
  const [visit] = await selectVisits(database, 'check_out_at IS NULL', []);
  return visit ?? null;
}

export function listVisitsSince(
  database: SqlReader,
  startTime: string,
): Promise<NamedVisit[]> {
  return selectVisits(database, 'check_in_at >= ?', [startTime]);
}

/** Returns the time of the latest check-in or check-out. */
export async function findLastVisitChangeTime(
  database: SqlReader,
): Promise<string | null> {
  const [row] = await database.query<{ changedAt: string }>(
    'SELECT coalesce(check_out_at, check_in_at) AS changed_at FROM visits ORDER BY rowid DESC LIMIT 1',
  );
  return row?.changedAt ?? null;
}

export function saveVisit(transaction: SqlWriter, visit: Visit): Promise<void> {
  return upsertRows(
    transaction,
    'visits',
    ['id', 'contactId', 'checkInAt', 'checkOutAt', 'lat', 'lng', 'activityId'],
    [visit],
  );
}
