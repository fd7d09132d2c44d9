const INCREMENT_REVISION =
  'BEGIN UPDATE caller_id_state SET contact_revision = contact_revision + 1; END';

export const CALLER_ID_MIGRATION = [
  `CREATE TABLE caller_id_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    contact_revision INTEGER NOT NULL DEFAULT 0,
    written_revision INTEGER,
    entry_count INTEGER NOT NULL DEFAULT 0,
    omitted_count INTEGER NOT NULL DEFAULT 0,
    error_code TEXT
  )`,
  `CREATE TRIGGER count_contact_insert AFTER INSERT ON contacts ${INCREMENT_REVISION}`,
  `CREATE TRIGGER count_contact_delete AFTER DELETE ON contacts ${INCREMENT_REVISION}`,
  `CREATE TRIGGER count_contact_update AFTER UPDATE ON contacts
   WHEN (old.first_name, old.last_name, old.company, old.phones)
     IS NOT (new.first_name, new.last_name, new.company, new.phones)
   ${INCREMENT_REVISION}`,
];
