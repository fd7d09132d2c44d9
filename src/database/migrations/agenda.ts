const FLAG_CHANGED_EVENTS =
  'BEGIN UPDATE calendar_copy_state SET has_changed_events = 1; END';

// SQLite uses an index on expressions only for a query that repeats those expressions.
export const AGENDA_MIGRATION = [
  `CREATE INDEX tasks_open ON tasks (due_date IS NULL, due_date, priority <> 'high', priority = 'low', subject, id)
    WHERE status = 'open'`,
  "CREATE INDEX tasks_done ON tasks (updated_at) WHERE status = 'done'",
  'CREATE TABLE follow_ups (call_id TEXT PRIMARY KEY, task_id TEXT NOT NULL)',

  'CREATE INDEX events_by_start ON events (start, "end", is_all_day)',
  'CREATE INDEX events_long ON events ("end") WHERE julianday("end") - julianday(start) > 14',

  `CREATE TABLE event_copies (
    device_event_id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL,
    content TEXT
  )`,
  'CREATE INDEX event_copies_by_event ON event_copies (event_id)',
  'CREATE TABLE calendar_copy_state (scan_key TEXT, has_changed_events INTEGER NOT NULL)',
  `CREATE TRIGGER flag_event_insert AFTER INSERT ON events ${FLAG_CHANGED_EVENTS}`,
  `CREATE TRIGGER flag_event_delete AFTER DELETE ON events ${FLAG_CHANGED_EVENTS}`,
  `CREATE TRIGGER flag_event_update AFTER UPDATE ON events
   WHEN (old.title, old.start, old."end", old.location)
     IS NOT (new.title, new.start, new."end", new.location)
   ${FLAG_CHANGED_EVENTS}`,
];
