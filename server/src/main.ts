import { readFileSync } from 'node:fs';
import { createSmtpMailer } from './auth/createSmtpMailer.ts';
import {
  createAppleEnvironments,
  createAppleVerifier,
} from './billing/createAppleVerifier.ts';
import {
  createGoogleVerifier,
  createPlayClient,
} from './billing/createGoogleVerifier.ts';
import { createCloudProvider } from './connectors/dynamics/auth/createCloudProvider.ts';
import { createOnPremisesProvider } from './connectors/dynamics/auth/createOnPremisesProvider.ts';
import { createSalesforceProvider } from './connectors/salesforce/createSalesforceProvider.ts';
import { createServer } from './createServer.ts';
import { createLogger } from './http/createLogger.ts';
import { ConfigError, readConfig } from './readConfig.ts';

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);

  function exitWithError(error: unknown): void {
    logger.fatal(error);
    process.exit(1);
  }

  const server = await createServer({
    databaseUrl: config.DATABASE_URL,
    publicUrl: config.PUBLIC_URL,
    appReturnUrls: ['afterdial://crm-callback'],
    encryptionKey: config.ENCRYPTION_KEY,
    trustedProxies: config.TRUSTED_PROXIES,
    logger,
    getNow: () => new Date(),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    crmProviders: {
      sfCloud: createSalesforceProvider({
        clientId: config.SALESFORCE_CLIENT_ID,
        clientSecret: config.SALESFORCE_CLIENT_SECRET,
        getBaseUrl: host => `https://${host}`,
      }),
      dynCloud: createCloudProvider({
        clientId: config.DYNAMICS_CLIENT_ID,
        clientSecret: config.DYNAMICS_CLIENT_SECRET,
        getBaseUrl: host => `https://${host}`,
      }),
      dynOnPrem: createOnPremisesProvider({
        allowedPrivateAddresses: config.ALLOWED_PRIVATE_ADDRESSES,
      }),
    },
    storeVerifiers: {
      apple: createAppleVerifier(
        createAppleEnvironments({
          appAppleId: config.APPLE_APP_ID,
          issuerId: config.APPLE_ISSUER_ID,
          keyId: config.APPLE_KEY_ID,
          privateKey: readFileSync(config.APPLE_PRIVATE_KEY_FILE, 'utf8'),
          rootCertificate: readFileSync(config.APPLE_ROOT_CERTIFICATE_FILE),
        }),
      ),
      google: createGoogleVerifier(
        createPlayClient(config.GOOGLE_SERVICE_ACCOUNT_FILE),
        logger,
      ),
    },
    onFatalError: exitWithError,
  });
  await server.http.listen({ host: config.HOST, port: config.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.close().catch(exitWithError);
    });
  }
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
