import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import type { Coordinates } from '../domain/visits/geography';
import type { LocationPoint } from '../services/LocationTracker';

/** A position from a cell tower would draw a detour that the user never made. */
const MAX_ROUTE_ACCURACY_M = 300;

export function saveLocationPoints(
  database: SqlWriter,
  points: LocationPoint[],
): Promise<void> {
  return upsertRows(
    database,
    'location_points',
    ['id', 'at', 'lat', 'lng', 'accuracyM'],
    points,
  );
}

export function getRouteSince(
  database: SqlReader,
  startTime: string,
): Promise<Coordinates[]> {
  return database.query<Coordinates>(
    'SELECT lat, lng FROM location_points WHERE at >= ? AND accuracy_m <= ? ORDER BY at',
    [startTime, MAX_ROUTE_ACCURACY_M],
  );
}

export function deleteLocationPointsBefore(
  database: SqlWriter,
  cutoffTime: Date,
): Promise<void> {
  return database.execute('DELETE FROM location_points WHERE at < ?', [
    cutoffTime.toISOString(),
  ]);
}
