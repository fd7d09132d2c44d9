import type { Updateable } from 'kysely';
import type {
  Database,
  DatabaseSchema,
  StoredConnection,
} from '../database/schema.ts';

export function findConnection(
  database: Database,
  connectionId: string,
): Promise<StoredConnection | undefined> {
  return database
    .selectFrom('connections')
    .selectAll()
    .where('id', '=', connectionId)
    .executeTakeFirst();
}

/** Stores a result of using the credentials in `connection`, unless a reconnect has replaced them. */
export async function updateUnlessReconnected(
  database: Database,
  connection: StoredConnection,
  values: Updateable<DatabaseSchema['connections']>,
): Promise<void> {
  await database
    .updateTable('connections')
    .set(values)
    .where('id', '=', connection.id)
    .where('credentialsRevision', '=', connection.credentialsRevision)
    .execute();
}
