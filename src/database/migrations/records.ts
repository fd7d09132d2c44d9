const METADATA_COLUMNS = `
  id TEXT PRIMARY KEY,
  crm_id TEXT,
  updated_at TEXT NOT NULL,
  log_state TEXT NOT NULL,
  error TEXT,
  attempts INTEGER NOT NULL,
  next_attempt_at TEXT`;

export const RECORDS_MIGRATION = [
  `CREATE TABLE contacts (
    ${METADATA_COLUMNS},
    crm_kind TEXT NOT NULL,
    first_name TEXT NOT NULL,
    last_name TEXT NOT NULL,
    company TEXT,
    title TEXT,
    phones TEXT NOT NULL,
    emails TEXT NOT NULL,
    address TEXT,
    lat REAL,
    lng REAL,
    notes TEXT,
    sort_key TEXT NOT NULL,
    search_text TEXT NOT NULL
  )`,
  // Covers the list's filters, so a search reads only this index.
  'CREATE INDEX contacts_by_name ON contacts (sort_key, crm_kind, search_text)',
  `CREATE TABLE contact_keys (
    contact_id TEXT NOT NULL,
    match_key TEXT NOT NULL,
    PRIMARY KEY (contact_id, match_key)
  ) WITHOUT ROWID`,
  'CREATE INDEX contact_keys_by_key ON contact_keys (match_key)',
  `CREATE TRIGGER delete_contact_keys AFTER DELETE ON contacts BEGIN
    DELETE FROM contact_keys WHERE contact_id = old.id;
  END`,
  `CREATE TRIGGER delete_outdated_contact_keys AFTER UPDATE OF phones, emails ON contacts BEGIN
    DELETE FROM contact_keys WHERE contact_id = old.id;
  END`,

  `CREATE TABLE activities (
    ${METADATA_COLUMNS},
    kind TEXT NOT NULL,
    contact_id TEXT,
    direction TEXT,
    phone TEXT,
    started_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    duration_sec INTEGER,
    subject TEXT NOT NULL,
    body TEXT,
    outcome TEXT,
    recipients TEXT NOT NULL,
    lat REAL,
    lng REAL,
    auto_log_at TEXT,
    prompted_at TEXT,
    phone_extension TEXT
  )`,
  'CREATE INDEX activities_by_time ON activities (started_at)',
  'CREATE INDEX activities_by_kind ON activities (kind, started_at)',
  'CREATE INDEX activities_by_contact ON activities (contact_id, started_at)',
  "CREATE INDEX activities_pending ON activities (started_at) WHERE log_state = 'pending'",

  `CREATE TABLE tasks (
    ${METADATA_COLUMNS},
    subject TEXT NOT NULL,
    due_date TEXT,
    priority TEXT NOT NULL,
    status TEXT NOT NULL,
    contact_id TEXT
  )`,

  `CREATE TABLE events (
    ${METADATA_COLUMNS},
    title TEXT NOT NULL,
    is_all_day INTEGER NOT NULL,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    location TEXT,
    contact_id TEXT,
    read_only_reason TEXT
  )`,

  ...['contacts', 'activities', 'tasks', 'events'].map(
    tableName =>
      `CREATE INDEX ${tableName}_unsent ON ${tableName} (id) WHERE log_state IN ('queued', 'failed')`,
  ),
];
