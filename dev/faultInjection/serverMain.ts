import { createLogger } from '../../server/src/http/createLogger.ts';
import { createDevServer } from '../backend/createDevServer.ts';
import { createFakeStoreVerifier } from '../billing/createFakeStoreVerifier.ts';
import { installFaultInjector } from '../crm/installFaultInjector.ts';
import { createDevCrmProviders } from '../crm/startFakeCrms.ts';
import { exitWithError } from '../prerequisites/PrerequisiteError.ts';
import { createFaultSelector } from './createFaultSelector.ts';
import type {
  ClockMessage,
  ServerMessage,
  StartMessage,
} from './serverMessages.ts';

function sendToParent(message: ServerMessage): void {
  process.send?.(message);
}

/** Starts the real server on the parent's clock, with faults in front of POST /activities. */
async function startServer({
  databaseUrl,
  crmAddresses,
  smtpUrl,
  seed,
  clockOffsetMs,
}: StartMessage): Promise<void> {
  let offsetMs = clockOffsetMs;
  process.on('message', (message: ClockMessage) => {
    offsetMs = message.clockOffsetMs;
  });

  const getNow = (): Date => new Date(Date.now() + offsetMs);
  const { http, context } = await createDevServer({
    databaseUrl,
    logger: createLogger('error'),
    getNow,
    smtpUrl,
    crmProviders: createDevCrmProviders(crmAddresses),
    storeVerifier: createFakeStoreVerifier(getNow),
  });
  const faults = installFaultInjector(http, {
    serverError: reply => reply.status(502).send(),
    rateLimit: reply => reply.status(429).send(),
  });
  const selectFault = createFaultSelector(seed, fault =>
    sendToParent({ fault }),
  );
  faults.selectFault = requestLine =>
    requestLine === 'POST /activities' ? selectFault() : undefined;

  context.publicUrl = await http.listen({ host: '127.0.0.1', port: 0 });
  sendToParent({ apiUrl: context.publicUrl });
}

process.once('message', (message: StartMessage) => {
  startServer(message).catch(exitWithError);
});
process.once('disconnect', () => process.exit(1));
