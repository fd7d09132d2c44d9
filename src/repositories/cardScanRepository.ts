import type { ContactFormValues } from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';
import type { SqlValue } from '../services/Sqlite';

interface UploadState {
  /** The image's path on the server, once it is uploaded. */
  mediaPath: string | null;
  attempts: number;
  /** Null once the server has stored or refused the image. */
  nextAttemptAt: string | null;
}

export interface CardScan extends UploadState {
  id: string;
  /** Relative to the card image directory, whose location changes when iOS updates the app. */
  imagePath: string;
  rawText: string;
  formValues: Partial<ContactFormValues>;
  /** Null until the user has saved the lead. */
  leadContactId: string | null;
  createdAt: string;
}

async function selectScans(
  database: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<CardScan[]> {
  const rows = await database.query<
    Omit<CardScan, 'formValues'> & { formValues: string }
  >(`SELECT * FROM card_scans ${clauses}`, parameters);
  return rows.map(row => ({
    ...row,
    formValues: JSON.parse(row.formValues) as CardScan['formValues'],
  }));
}

export async function findCardScan(
  database: SqlReader,
  id: string,
): Promise<CardScan | null> {
  const [scan] = await selectScans(database, 'WHERE id = ?', [id]);
  return scan ?? null;
}

export async function findContactCardScan(
  database: SqlReader,
  contactId: string,
): Promise<CardScan | null> {
  const [scan] = await selectScans(
    database,
    'WHERE lead_contact_id = ? ORDER BY created_at DESC LIMIT 1',
    [contactId],
  );
  return scan ?? null;
}

export async function findNextUpload(
  database: SqlReader,
  now: Date,
): Promise<CardScan | null> {
  const [scan] = await selectScans(
    database,
    'WHERE lead_contact_id IS NOT NULL AND next_attempt_at <= ? ORDER BY next_attempt_at LIMIT 1',
    [now.toISOString()],
  );
  return scan ?? null;
}

export async function listCardImagePaths(
  database: SqlReader,
): Promise<string[]> {
  const rows = await database.query<Pick<CardScan, 'imagePath'>>(
    'SELECT image_path FROM card_scans',
  );
  return rows.map(row => row.imagePath);
}

export function insertCardScan(
  database: SqlWriter,
  {
    id,
    imagePath,
    createdAt,
  }: Pick<CardScan, 'id' | 'imagePath' | 'createdAt'>,
): Promise<void> {
  return database.execute(
    `INSERT INTO card_scans (id, image_path, raw_text, form_values, created_at, attempts, next_attempt_at)
     VALUES (?, ?, '', '{}', ?, 0, ?)`,
    [id, imagePath, createdAt, createdAt],
  );
}

export function setCardScanText(
  database: SqlWriter,
  { id, rawText, formValues }: Pick<CardScan, 'id' | 'rawText' | 'formValues'>,
): Promise<void> {
  return database.execute(
    'UPDATE card_scans SET raw_text = ?, form_values = ? WHERE id = ?',
    [rawText, JSON.stringify(formValues), id],
  );
}

export function setCardScanLead(
  database: SqlWriter,
  id: string,
  leadContactId: string,
): Promise<void> {
  return database.execute(
    'UPDATE card_scans SET lead_contact_id = ? WHERE id = ?',
    [leadContactId, id],
  );
}

export function setUploadState(
  database: SqlWriter,
  id: string,
  { mediaPath, attempts, nextAttemptAt }: UploadState,
): Promise<void> {
  return database.execute(
    'UPDATE card_scans SET media_path = ?, attempts = ?, next_attempt_at = ? WHERE id = ?',
    [mediaPath, attempts, nextAttemptAt, id],
  );
}

export function deleteUnsavedCardScan(
  database: SqlWriter,
  id: string,
): Promise<void> {
  return database.execute(
    'DELETE FROM card_scans WHERE id = ? AND lead_contact_id IS NULL',
    [id],
  );
}

/**
 * Deletes the scans of deleted people, and those from before `abandonedBefore` that never became a lead.
 * The contact that replaces a converted lead counts as existing before it has been pulled.
 */
export function deleteUnusedCardScans(
  database: SqlWriter,
  abandonedBefore: Date,
): Promise<void> {
  return database.execute(
    `DELETE FROM card_scans WHERE CASE
       WHEN lead_contact_id IS NULL THEN created_at < ?
       ELSE lead_contact_id NOT IN (SELECT id FROM contacts)
        AND lead_contact_id NOT IN (SELECT contact_id FROM contact_replacements)
     END`,
    [abandonedBefore.toISOString()],
  );
}
