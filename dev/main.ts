import { createServer as createViteServer } from 'vite';
import { createLogger } from '../server/src/http/createLogger.ts';
import {
  allowPreviewReturnUrl,
  buildApiProxy,
} from './backend/previewAccess.ts';
import { readSavedState, writeSavedState } from './backend/savedState.ts';
import { startDevBackend } from './backend/startDevBackend.ts';
import { seedTerritory } from './crm/seedTerritory.ts';
import { DEV_PORTS } from './ports.ts';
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

async function startDevEnvironment(): Promise<void> {
  const previewUrl = `http://localhost:${DEV_PORTS.preview}`;
  const savedState = readSavedState();
  const backend = await startDevBackend({
    databaseUrl: await ensureDevDatabase(),
    logger: createLogger('warn'),
    ports: DEV_PORTS,
    savedState,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  if (!savedState) {
    Object.values(backend.crms).forEach(crm => seedTerritory(crm));
  }

  process.once('exit', () => writeSavedState(backend));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit());
  }

  const vite = await createViteServer({
    configFile: 'dev/preview/vite.config.ts',
    server: {
      host: 'localhost',
      port: DEV_PORTS.preview,
      strictPort: true,
      proxy: buildApiProxy(backend),
    },
  });
  await vite.listen();
  allowPreviewReturnUrl(backend, previewUrl);
  console.log(`
Afterdial preview  ${previewUrl}
API server         ${backend.apiUrl}

Sign in with any email address. Its code appears here and in the preview's control panel.
`);
  warnIfChromiumIsMissing();
}

startDevEnvironment().catch(exitWithError);
