import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { CrmProviders } from '../../server/src/connectors/CrmProvider.ts';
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
import { createDevServer } from './createDevServer.ts';
import type { DevBackend } from './DevBackend.ts';
import { registerControlRoutes } from './registerControlRoutes.ts';
import { rescheduleJobs } from './rescheduleJobs.ts';

/** What the fakes keep between two runs of `npm run dev`. */
export interface DevBackendState {
  databaseId: string;
  clockOffsetMs: number;
  crms: FakeCrmStates;
  subscriptions: Record<string, FakeSubscription>;
}

export interface DevBackendOptions {
  databaseUrl: string;
  logger: Logger;
  /** Ephemeral where absent. */
  ports?: { api: number } & Record<keyof FakeCrms, number>;
  initialState?: Partial<DevBackendState>;
  /** Replaces the real connectors. */
  crmProviders?: CrmProviders;
  onMail?: (message: InboxMessage) => void;
}

/** Starts the real server with the fake CRMs, a fake store and a mail inbox, all on loopback. */
export async function startDevBackend({
  databaseUrl,
  logger,
  ports,
  initialState = {},
  crmProviders,
  onMail,
}: DevBackendOptions): Promise<DevBackend> {
  let clockOffsetMs = initialState.clockOffsetMs ?? 0;
  const getNow = (): Date => new Date(Date.now() + clockOffsetMs);

  const inbox = await startMailInbox(onMail);
  const crms = await startFakeCrms({
    getNow,
    ports,
    states: initialState.crms,
  });
  const storeVerifier = createFakeStoreVerifier(
    getNow,
    initialState.subscriptions,
  );
  const server = await createDevServer({
    databaseUrl,
    logger,
    getNow,
    smtpUrl: inbox.smtpUrl,
    crmProviders: crmProviders ?? createDevCrmProviders(crms),
    storeVerifier,
  });

  const backend: DevBackend = {
    apiUrl: '',
    databaseId: initialState.databaseId ?? randomUUID(),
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
