import type { StoreName } from '@afterdial/contracts';
import type { Logger } from 'pino';
import type { StoreVerifier } from './billing/StoreVerifier.ts';
import type { CrmProviders } from './connectors/CrmProvider.ts';
import type { Database } from './database/schema.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** What an entry point passes to `createServer`. */
export interface ServerOptions {
  databaseUrl: string;
  /** The URL at which browsers reach this server, without a trailing slash. */
  publicUrl: string;
  /** The only URLs that the OAuth callback may redirect to. */
  appReturnUrls: string[];
  /** 32 bytes. */
  encryptionKey: Buffer;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  logger: Logger;
  mailer: Mailer;
  crmProviders: CrmProviders;
  storeVerifiers: Record<StoreName, StoreVerifier>;
  getNow: () => Date;
  /** Must end the process: its jobs could otherwise run twice at once. */
  onFatalError: (error: unknown) => void;
}

export interface ServerContext extends ServerOptions {
  database: Database;
}
