// The server's rows refer to the ids, tokens and clock of the fakes, so both are in one database.
import { delay, mapValues } from 'es-toolkit';
import { queryDevDatabase } from '../prerequisites/postgres.ts';
import type { DevBackend } from './DevBackend.ts';
import type { DevBackendState } from './startDevBackend.ts';

const SAVE_INTERVAL_MS = 200;

export async function readSavedState(): Promise<DevBackendState | undefined> {
  await queryDevDatabase(
    'create table if not exists dev_state (id uuid primary key, state json not null)',
  );
  const [row] = await queryDevDatabase<{ state: DevBackendState }>(
    'select state from dev_state',
  );
  return row?.state;
}

function serializeState(backend: DevBackend): string {
  return JSON.stringify({
    databaseId: backend.databaseId,
    clockOffsetMs: backend.getClockOffsetMs(),
    crms: mapValues(backend.crms, crm => crm.state),
    subscriptions: backend.storeVerifier.subscriptions,
  });
}

/** Runs until the process ends. An exit handler would miss SIGKILL. */
export async function saveStatePeriodically(
  backend: DevBackend,
): Promise<never> {
  let savedJson = '';
  while (true) {
    const json = serializeState(backend);
    if (json !== savedJson) {
      await queryDevDatabase(
        'insert into dev_state values ($1, $2) on conflict (id) do update set state = $2',
        [backend.databaseId, json],
      );
      savedJson = json;
    }
    await delay(SAVE_INTERVAL_MS);
  }
}
