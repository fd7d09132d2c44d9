import { createSmtpMailer } from '../../server/src/auth/createSmtpMailer.ts';
import type { StoreVerifier } from '../../server/src/billing/StoreVerifier.ts';
import { createServer, type Server } from '../../server/src/createServer.ts';
import type { ServerOptions } from '../../server/src/ServerContext.ts';
import {
  exitWithError,
  PrerequisiteError,
} from '../prerequisites/PrerequisiteError.ts';

interface DevServerOptions extends Pick<
  ServerOptions,
  'databaseUrl' | 'logger' | 'getNow' | 'crmProviders'
> {
  smtpUrl: string;
  storeVerifier: StoreVerifier;
}

function exitAfterDisconnect(error: unknown): never {
  exitWithError(
    new PrerequisiteError(
      `The connection to PostgreSQL ended (${String(error)}). Run the command again once PostgreSQL is up.`,
    ),
  );
}

/** Returns the real server with development settings. The caller sets `context.publicUrl` once it listens. */
export function createDevServer({
  smtpUrl,
  storeVerifier,
  ...options
}: DevServerOptions): Promise<Server> {
  return createServer({
    ...options,
    publicUrl: '',
    appReturnUrls: ['afterdial://crm-callback'],
    encryptionKey: Buffer.alloc(32, 'dev'),
    // Lets tests give each simulated user an address of their own.
    trustedProxies: '127.0.0.1',
    mailer: createSmtpMailer(smtpUrl, 'Afterdial <sign-in@afterdial.example>'),
    storeVerifiers: { apple: storeVerifier, google: storeVerifier },
    onFatalError: exitAfterDisconnect,
  });
}
