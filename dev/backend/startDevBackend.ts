import type { Logger } from 'pino';
import { createSmtpMailer } from '../../server/src/auth/createSmtpMailer.ts';
import type { CrmProviders } from '../../server/src/connectors/CrmProvider.ts';
import { createServer } from '../../server/src/createServer.ts';
import {
  createFakeStoreVerifier,
  type FakeSubscription,
} from '../billing/createFakeStoreVerifier.ts';
import {
  createDevCrmProviders,
  startFakeCrms,
  type FakeCrms,
  type FakeCrmStates,
} from '../crm/startFakeCrms.ts';
import { startMailInbox, type InboxMessage } from '../mail/startMailInbox.ts';
import { exitWithError } from '../prerequisites/PrerequisiteError.ts';
import type { DevBackend } from './DevBackend.ts';
import { registerControlRoutes } from './registerControlRoutes.ts';
import { rescheduleJobs } from './rescheduleJobs.ts';

const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'dev');

/** What the fakes keep between two runs of `npm run dev`. */
export interface DevBackendState {
  clockOffsetMs: number;
  crms: FakeCrmStates;
  subscriptions: Record<string, FakeSubscription>;
}

export interface DevBackendOptions {
  databaseUrl: string;
  logger: Logger;
  /** Ephemeral where absent. */
  ports?: { api: number } & Record<keyof FakeCrms, number>;
  savedState?: DevBackendState;
  /** Replaces the real connectors. */
  crmProviders?: CrmProviders;
  onMail?: (message: InboxMessage) => void;
}

/** Starts the real server with the fake CRMs, a fake store and a mail inbox, all on loopback. */
export async function startDevBackend({
  databaseUrl,
  logger,
  ports,
  savedState,
  crmProviders,
  onMail,
}: DevBackendOptions): Promise<DevBackend> {
  let clockOffsetMs = savedState?.clockOffsetMs ?? 0;
  const getNow = (): Date => new Date(Date.now() + clockOffsetMs);

  const inbox = await startMailInbox(onMail);
  const crms = await startFakeCrms({ getNow, ports, states: savedState?.crms });
  const storeVerifier = createFakeStoreVerifier(
    getNow,
    savedState?.subscriptions,
  );
  const server = await createServer({
    databaseUrl,
    // Replaced below, once the port is known.
    publicUrl: '',
    appReturnUrls: ['afterdial://crm-callback'],
    encryptionKey: DEV_ENCRYPTION_KEY,
    // Lets tests give each simulated user an address of their own.
    trustedProxies: '127.0.0.1',
    logger,
    getNow,
    mailer: createSmtpMailer(
      inbox.smtpUrl,
      'Afterdial <sign-in@afterdial.example>',
    ),
    crmProviders: crmProviders ?? createDevCrmProviders(crms),
    storeVerifiers: { apple: storeVerifier, google: storeVerifier },
    onFatalError: exitWithError,
  });

  const backend: DevBackend = {
    apiUrl: '',
    server,
    crms,
    inbox,
    storeVerifier,
    getNow,
    getClockOffsetMs: () => clockOffsetMs,
    async advanceClock(durationMs) {
      clockOffsetMs += durationMs;
      await rescheduleJobs(server.context.database, durationMs);
    },
    async close() {
      await server.close();
      await Promise.all(
        [inbox, ...Object.values(crms)].map(fake => fake.close()),
      );
    },
  };
  registerControlRoutes(server.http, backend);
  backend.apiUrl = await server.http.listen({
    host: '127.0.0.1',
    port: ports?.api ?? 0,
  });
  server.context.publicUrl = backend.apiUrl;
  return backend;
}
