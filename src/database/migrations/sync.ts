export const SYNC_MIGRATION = [
  `CREATE TABLE account_state (
    account TEXT,
    clock_offset_ms INTEGER NOT NULL DEFAULT 0,
    cursor INTEGER NOT NULL DEFAULT 0,
    last_synced_at TEXT,
    capture_enabled_at TEXT,
    last_call_scan_at TEXT,
    call_log_denied_at TEXT
  )`,
  'INSERT INTO account_state DEFAULT VALUES',

  `CREATE TABLE write_queue (
    record_id TEXT PRIMARY KEY,
    record_type TEXT NOT NULL,
    operation TEXT NOT NULL,
    title TEXT NOT NULL,
    edit TEXT,
    revision INTEGER NOT NULL,
    log_state TEXT NOT NULL,
    error TEXT,
    attempts INTEGER NOT NULL,
    next_attempt_at TEXT
  )`,

  `CREATE TABLE notices (
    record_id TEXT PRIMARY KEY,
    message TEXT NOT NULL,
    created_at TEXT NOT NULL,
    is_dismissed INTEGER NOT NULL
  )`,

  'CREATE TABLE seen_calls (id TEXT PRIMARY KEY, started_at TEXT NOT NULL)',

  `CREATE TABLE dialed_calls (
    dialed_at TEXT PRIMARY KEY,
    contact_id TEXT NOT NULL,
    phone TEXT NOT NULL,
    confirmed_at TEXT
  )`,
];
