// Each subquery reads only the index `contacts_by_position`; whole rows are read for the result alone.
import type { Contact } from '@afterdial/contracts';
import { sortBy } from 'es-toolkit';
import type { SqlReader } from '../database/Database';
import {
  convertToRadians,
  getBoundsCenter,
  getCoordinates,
  getDistanceM,
  type Bounds,
  type Coordinates,
} from '../domain/visits/geography';
import type { SqlValue } from '../services/Sqlite';
import { selectContacts } from './contactRepository';

export type PositionedContact = Contact & Coordinates;

const HAS_POSITION = 'lat IS NOT NULL AND lng IS NOT NULL';
// An equirectangular approximation, because the phone's SQLite may lack trigonometric functions.
const EAST_OFFSET = 'min(abs(lng - ?2), 360 - abs(lng - ?2)) * ?3';
const SQUARED_DISTANCE = `(lat - ?1) * (lat - ?1) + ${EAST_OFFSET} * ${EAST_OFFSET}`;
const IS_WITHIN_RADIUS = `lat >= ?1 - ?4 AND lat <= ?1 + ?4 AND ${SQUARED_DISTANCE} <= ?4 * ?4`;
const SEARCH_RADII_DEGREES = [0.03, 0.1, 0.3, 1];
const WORLD_RADIUS_DEGREES = 360;

/** Returns the parameters ?1 to ?3 of SQUARED_DISTANCE. */
function buildOriginParameters({ lat, lng }: Coordinates): number[] {
  return [lat, lng, Math.cos(convertToRadians(lat))];
}

async function selectPositionedContacts(
  database: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<PositionedContact[]> {
  const contacts = await selectContacts(database, clauses, parameters);
  return contacts.filter(
    (contact): contact is PositionedContact => getCoordinates(contact) !== null,
  );
}

/** Returns one contact for each position in `bounds`. Above `limit`, it keeps those nearest to the center. */
export async function listContactsInBounds(
  database: SqlReader,
  bounds: Bounds | null,
  limit: number,
): Promise<PositionedContact[]> {
  if (!bounds) {
    return [];
  }
  const { south, north, west, east } = bounds;
  return selectPositionedContacts(
    database,
    `WHERE rowid IN (
       SELECT min(rowid) FROM contacts INDEXED BY contacts_by_position
       WHERE lat >= ?4 AND lat <= ?5 AND (lng >= ?6 ${west <= east ? 'AND' : 'OR'} lng <= ?7)
       GROUP BY lat, lng ORDER BY ${SQUARED_DISTANCE} LIMIT ?8)`,
    [
      ...buildOriginParameters(getBoundsCenter(bounds)),
      south,
      north,
      west,
      east,
      limit,
    ],
  );
}

/** Returns a radius that holds `contactCount` contacts, so that the nearest are found without reading all. */
async function findSearchRadius(
  database: SqlReader,
  origin: Coordinates,
  contactCount: number,
): Promise<number> {
  for (const radiusDegrees of SEARCH_RADII_DEGREES) {
    const rows = await database.query(
      `SELECT 1 FROM contacts INDEXED BY contacts_by_position WHERE ${IS_WITHIN_RADIUS} LIMIT 1 OFFSET ?5`,
      [...buildOriginParameters(origin), radiusDegrees, contactCount - 1],
    );
    if (rows.length > 0) {
      return radiusDegrees;
    }
  }
  return WORLD_RADIUS_DEGREES;
}

/** Returns contacts that have a position: the nearest first, or by name when `origin` is null. */
export async function listContactsByDistance(
  database: SqlReader,
  origin: Coordinates | null,
  limit: number,
): Promise<PositionedContact[]> {
  if (!origin) {
    return selectPositionedContacts(
      database,
      `WHERE ${HAS_POSITION} ORDER BY sort_key LIMIT ?`,
      [limit],
    );
  }
  const radiusDegrees = await findSearchRadius(database, origin, limit);
  const contacts = await selectPositionedContacts(
    database,
    `WHERE rowid IN (
       SELECT rowid FROM contacts INDEXED BY contacts_by_position
       WHERE ${IS_WITHIN_RADIUS} ORDER BY ${SQUARED_DISTANCE} LIMIT ?5)`,
    [...buildOriginParameters(origin), radiusDegrees, limit],
  );
  return sortBy(contacts, [contact => getDistanceM(origin, contact)]);
}

/** Colleagues usually share their account's coordinates. */
export function listContactsAtPosition(
  database: SqlReader,
  position: Coordinates | null,
  limit: number,
): Promise<Contact[]> {
  return selectContacts(
    database,
    'INDEXED BY contacts_by_position WHERE lat = ? AND lng = ? ORDER BY sort_key LIMIT ?',
    [position?.lat ?? null, position?.lng ?? null, limit],
  );
}
