import { buildCallerIdEntries } from '../../domain/contacts/buildCallerIdEntries';
import { getAccountState } from '../../repositories/accountStateRepository';
import {
  clearWrittenRevision,
  EMPTY_DIRECTORY_REVISION,
  getCallerIdState,
  listContactNumbers,
  saveCallerIdWrite,
} from '../../repositories/callerIdRepository';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';

/**
 * Writes the contacts' numbers to the system's call directory. Empties it while caller ID is off
 * or the first sync is incomplete.
 */
export async function updateCallerId(
  dependencies: AppDependencies,
): Promise<void> {
  const { callDirectory, database } = dependencies;
  // During a first sync, every save would otherwise rebuild the directory and delay the next save.
  const { lastSyncedAt } = await getAccountState(database);
  const isEnabled =
    lastSyncedAt !== null &&
    isAppReady(dependencies) &&
    getUserSettings(dependencies).callerId;
  const { contactRevision, writtenRevision } = await getCallerIdState(database);
  const revision = isEnabled ? contactRevision : EMPTY_DIRECTORY_REVISION;
  if (revision === writtenRevision) {
    return;
  }

  // A write that fails or is interrupted leaves no revision, so the next run repeats it.
  await clearWrittenRevision(database);
  const { entries, omittedCount } = buildCallerIdEntries(
    isEnabled ? await listContactNumbers(database) : [],
  );
  const errorCode = await callDirectory.replaceEntries(entries);
  await saveCallerIdWrite(database, {
    writtenRevision: errorCode === null ? revision : null,
    entryCount: entries.length,
    omittedCount,
    errorCode,
  });
}
