import { createSmtpMailer } from '../../server/src/auth/createSmtpMailer.ts';
import { createServer } from '../../server/src/createServer.ts';
import { createLogger } from '../../server/src/http/createLogger.ts';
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
  const storeVerifier = createFakeStoreVerifier(getNow);
  const { http, context } = await createServer({
    databaseUrl,
    // Replaced below, once the port is known.
    publicUrl: '',
    appReturnUrls: ['afterdial://crm-callback'],
    encryptionKey: Buffer.alloc(32, 'fault-injection'),
    trustedProxies: '127.0.0.1',
    logger: createLogger('error'),
    getNow,
    mailer: createSmtpMailer(smtpUrl, 'sign-in@afterdial.example'),
    crmProviders: createDevCrmProviders(crmAddresses),
    storeVerifiers: { apple: storeVerifier, google: storeVerifier },
    onFatalError: exitWithError,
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
