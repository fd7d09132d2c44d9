export const LEADS_MIGRATION = [
  `CREATE TABLE card_scans (
    id TEXT PRIMARY KEY,
    image_path TEXT NOT NULL,
    raw_text TEXT NOT NULL,
    form_values TEXT NOT NULL,
    lead_contact_id TEXT,
    created_at TEXT NOT NULL,
    media_path TEXT,
    attempts INTEGER NOT NULL,
    next_attempt_at TEXT
  )`,

  `CREATE TABLE contact_replacements (
    old_contact_id TEXT PRIMARY KEY,
    contact_id TEXT NOT NULL
  )`,
];
