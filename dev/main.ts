import { createServer as createViteServer } from 'vite';
import { createLogger } from '../server/src/http/createLogger.ts';
import {
  allowPreviewReturnUrl,
  buildApiProxy,
} from './backend/previewAccess.ts';
import { readSavedState, saveStatePeriodically } from './backend/savedState.ts';
import { startDevBackend } from './backend/startDevBackend.ts';
import { seedTerritory } from './crm/seedTerritory.ts';
import { DEV_PORTS, LOOPBACK_HOSTS } from './ports.ts';
import { assertPortsAreFree } from './prerequisites/assertPortsAreFree.ts';
import { findChromium } from './prerequisites/findChromium.ts';
import { ensureDevDatabase } from './prerequisites/postgres.ts';
import {
  exitWithError,
  PrerequisiteError,
} from './prerequisites/PrerequisiteError.ts';

/** A missing Chromium stops nothing, because a phone build needs only the server. */
function warnIfChromiumIsMissing(): void {
  try {
    findChromium();
  } catch (error) {
    console.warn(error instanceof PrerequisiteError ? error.message : error);
  }
}

async function runDevEnvironment(): Promise<void> {
  await assertPortsAreFree(Object.values(DEV_PORTS));
  const databaseUrl = await ensureDevDatabase();
  const savedState = await readSavedState();
  const backend = await startDevBackend({
    databaseUrl,
    logger: createLogger('warn'),
    ports: DEV_PORTS,
    initialState: savedState,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  if (!savedState) {
    for (const crm of Object.values(backend.crms)) {
      seedTerritory(crm, backend.getNow());
    }
  }
  for (const host of LOOPBACK_HOSTS) {
    allowPreviewReturnUrl(backend, `http://${host}:${DEV_PORTS.preview}`);
  }

  const vite = await createViteServer({
    configFile: 'dev/preview/vite.config.ts',
    server: {
      host: '127.0.0.1',
      port: DEV_PORTS.preview,
      strictPort: true,
      proxy: buildApiProxy(backend),
    },
  });
  await vite.listen();
  console.log(`
Afterdial preview  http://localhost:${DEV_PORTS.preview}
API server         ${backend.apiUrl}

Sign in with any email address. Its code appears here and in the preview's control panel.
`);
  warnIfChromiumIsMissing();
  await saveStatePeriodically(backend);
}

runDevEnvironment().catch(exitWithError);
