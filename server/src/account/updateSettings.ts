import {
  applySettingsChanges,
  type SettingsChanges,
} from '@afterdial/contracts';
import type { Database, StoredUser } from '../database/schema.ts';

export function updateSettings(
  database: Database,
  userId: string,
  changes: SettingsChanges,
): Promise<StoredUser> {
  return database.transaction().execute(async transaction => {
    const { settings } = await transaction
      .selectFrom('users')
      .select('settings')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    return transaction
      .updateTable('users')
      .set({ settings: applySettingsChanges(settings, changes) })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
