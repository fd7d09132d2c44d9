import type { RecordType } from '@afterdial/contracts';
import type { Session, SessionConnection } from '../auth/findSession.ts';
import { requireConnection } from '../auth/sessions.ts';
import type { Database } from '../database/schema.ts';
import { HttpError } from '../http/HttpError.ts';
import { lockRecords } from './recordQueries.ts';
import type { RuleViolation } from './recordRules.ts';

/** The record that a write request names. */
export interface WriteTarget {
  connection: SessionConnection;
  type: RecordType;
  id: string;
}

/**
 * Runs `acceptWrite` under the connection's lock, and refuses a write that was made for another
 * connection. A violation is thrown after the commit, so a new version restores the app's copy.
 */
export async function runWrite(
  database: Database,
  session: Session,
  crmConnectionId: string,
  acceptWrite: (
    transaction: Database,
    connection: SessionConnection,
  ) => Promise<RuleViolation | null>,
): Promise<void> {
  const connection = requireConnection(session);
  const violation = await database.transaction().execute(async transaction => {
    if (
      connection.id !== crmConnectionId ||
      !(await lockRecords(transaction, crmConnectionId))
    ) {
      throw new HttpError(
        409,
        'connectionMismatch',
        `crmConnectionId: "${crmConnectionId}" is not the account's connection.`,
        'crmConnectionId',
      );
    }
    return acceptWrite(transaction, connection);
  });
  if (violation) {
    const { field, message } = violation;
    throw new HttpError(400, 'invalidRequest', `${field}: ${message}`, field);
  }
}
