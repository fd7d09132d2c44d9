import { existsSync } from 'node:fs';
import { z } from 'zod';

export class ConfigError extends Error {}

const filePathSchema = z
  .string()
  .refine(existsSync, 'must be the path of an existing file');

const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL that starts with postgres://',
  }),
  PUBLIC_URL: z
    .url({
      protocol: /^https$/,
      error: 'must be a URL that starts with https://',
    })
    .transform(url => url.replace(/\/+$/, '')),
  ENCRYPTION_KEY: z
    .string()
    .regex(
      /^[A-Za-z0-9+/]{43}=$/,
      'must be 32 bytes in base64 (openssl rand -base64 32)',
    )
    .transform(key => Buffer.from(key, 'base64')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a URL that starts with smtp:// or smtps://',
  }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  SALESFORCE_CLIENT_ID: z.string().min(1),
  SALESFORCE_CLIENT_SECRET: z.string().min(1),
  DYNAMICS_CLIENT_ID: z.string().min(1),
  DYNAMICS_CLIENT_SECRET: z.string().min(1),
  APPLE_APP_ID: z
    .string()
    .regex(/^\d+$/, "must be the app's numeric Apple ID")
    .transform(Number),
  APPLE_ISSUER_ID: z.string().min(1),
  APPLE_KEY_ID: z.string().min(1),
  APPLE_PRIVATE_KEY_FILE: filePathSchema,
  APPLE_ROOT_CERTIFICATE_FILE: filePathSchema,
  GOOGLE_SERVICE_ACCOUNT_FILE: filePathSchema,
  ALLOWED_PRIVATE_ADDRESSES: z
    .string()
    .default('')
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be IP addresses or CIDR ranges, separated by commas',
        ),
      ),
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error'],
      'must be debug, info, warn or error',
    )
    .default('info'),
});

/** Throws a ConfigError that names every missing or invalid variable. Values are secrets and are omitted. */
export function readConfig(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof configSchema> {
  const result = configSchema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const issueLines = result.error.issues.map(issue => {
    const variableName = String(issue.path[0]);
    return `  ${variableName} ${environment[variableName] ? issue.message : 'is missing'}`;
  });
  throw new ConfigError(['Invalid configuration:', ...issueLines].join('\n'));
}
