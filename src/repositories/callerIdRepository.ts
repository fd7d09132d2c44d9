import type { SqlReader, SqlWriter } from '../database/Database';
import type { ContactNumber } from '../domain/contacts/buildCallerIdEntries';

/** The `writtenRevision` of a directory that was emptied because caller ID is off. */
export const EMPTY_DIRECTORY_REVISION = -1;

/** The outcome of the last write to the system's call directory. */
interface CallerIdWrite {
  /** Null while the directory's content is unknown. */
  writtenRevision: number | null;
  entryCount: number;
  omittedCount: number;
  errorCode: string | null;
}

export interface CallerIdState extends CallerIdWrite {
  /** Triggers increment it whenever a contact changes. */
  contactRevision: number;
}

const INITIAL_STATE: CallerIdState = {
  contactRevision: 0,
  writtenRevision: null,
  entryCount: 0,
  omittedCount: 0,
  errorCode: null,
};

export async function getCallerIdState(
  database: SqlReader,
): Promise<CallerIdState> {
  const [state] = await database.query<CallerIdState>(
    'SELECT * FROM caller_id_state',
  );
  return state ?? INITIAL_STATE;
}

export function clearWrittenRevision(database: SqlWriter): Promise<void> {
  return database.execute(
    'INSERT INTO caller_id_state (id) VALUES (1) ON CONFLICT (id) DO UPDATE SET written_revision = NULL',
  );
}

export function saveCallerIdWrite(
  database: SqlWriter,
  { writtenRevision, entryCount, omittedCount, errorCode }: CallerIdWrite,
): Promise<void> {
  return database.execute(
    'UPDATE caller_id_state SET written_revision = ?, entry_count = ?, omitted_count = ?, error_code = ?',
    [writtenRevision, entryCount, omittedCount, errorCode],
  );
}

/** The most recently changed contacts come first. */
export function listContactNumbers(
  database: SqlReader,
): Promise<ContactNumber[]> {
  return database.query(
    `SELECT json_extract(value, '$.e164') AS e164, json_extract(value, '$.extension') AS extension,
            trim(first_name || ' ' || last_name) AS name, company
     FROM contacts, json_each(phones) WHERE e164 IS NOT NULL ORDER BY updated_at DESC, sort_key`,
  );
}
