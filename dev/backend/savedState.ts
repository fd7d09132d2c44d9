import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { mapValues } from 'es-toolkit';
import type { DevBackend } from './DevBackend.ts';
import type { DevBackendState } from './startDevBackend.ts';

const STATE_FILE_PATH = '.dev-data/state.json';

export function readSavedState(): DevBackendState | undefined {
  // Only `writeSavedState` writes this file.
  return existsSync(STATE_FILE_PATH)
    ? (JSON.parse(readFileSync(STATE_FILE_PATH, 'utf8')) as DevBackendState)
    : undefined;
}

export function writeSavedState(backend: DevBackend): void {
  mkdirSync(dirname(STATE_FILE_PATH), { recursive: true });
  writeFileSync(
    STATE_FILE_PATH,
    JSON.stringify({
      clockOffsetMs: backend.getClockOffsetMs(),
      crms: mapValues(backend.crms, crm => crm.state),
      subscriptions: backend.storeVerifier.subscriptions,
    }),
  );
}
