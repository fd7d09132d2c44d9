import { deleteConnection } from '../connections/deleteConnection.ts';
import type { Database, StoredUser } from '../database/schema.ts';

/** Deletes all of the user's rows except the hash in `usedTrials`, and revokes their CRM credentials. */
export function deleteUser(
  database: Database,
  { id, email }: StoredUser,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    // `saveConnection` also locks the user before the connection; the reverse order would deadlock.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    await deleteConnection(transaction, id);
    await transaction
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .execute();
    await transaction.deleteFrom('users').where('id', '=', id).execute();
  });
}
