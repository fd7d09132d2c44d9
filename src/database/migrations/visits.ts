export const VISITS_MIGRATION = [
  `CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    contact_id TEXT NOT NULL,
    check_in_at TEXT NOT NULL,
    check_out_at TEXT,
    lat REAL,
    lng REAL,
    activity_id TEXT NOT NULL UNIQUE
  )`,
  `CREATE TRIGGER delete_visit AFTER DELETE ON activities BEGIN
    DELETE FROM visits WHERE activity_id = old.id;
  END`,
  'CREATE INDEX visits_by_time ON visits (check_in_at)',
  // At most one visit is open.
  'CREATE UNIQUE INDEX visits_open ON visits (check_out_at IS NULL) WHERE check_out_at IS NULL',

  `CREATE TABLE location_points (
    id TEXT PRIMARY KEY,
    at TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy_m REAL NOT NULL
  )`,
  'CREATE INDEX location_points_by_time ON location_points (at)',

  'CREATE INDEX contacts_by_position ON contacts (lat, lng) WHERE lat IS NOT NULL',
];
