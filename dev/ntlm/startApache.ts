import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { OnPremisesLogin } from '@afterdial/contracts';
import Fastify from 'fastify';
import { generateCertificate } from '../crm/dynamics/auth/generateCertificate.ts';
import { waitUntil } from '../testing/waitUntil.ts';

const APACHE_PATH = '/usr/sbin/apache2';
const MODULE_DIRECTORY = '/usr/lib/apache2/modules';

export interface Apache {
  url: string;
  certificate: string;
  /** Replaces the only account that Apache accepts. */
  setAccount(login: OnPremisesLogin): void;
  countFailedLogons(): number;
  close(): Promise<void>;
}

// Apache does not accept port 0.
async function findFreePort(): Promise<string> {
  const server = Fastify();
  const { port } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));
  await server.close();
  return port;
}

/** Starts Apache on loopback. It verifies NTLMv2 and forwards the requests to `upstreamUrl`. */
export async function startApache(upstreamUrl: string): Promise<Apache> {
  if (!existsSync(join(MODULE_DIRECTORY, 'mod_auth_gssapi.so'))) {
    throw new Error(
      'This suite needs the Debian packages apache2-bin, libapache2-mod-auth-gssapi and gss-ntlmssp',
    );
  }
  const serverRoot = mkdtempSync(join(tmpdir(), 'afterdial-apache-'));
  // When started by root, Apache reads the account file as www-data.
  chmodSync(serverRoot, 0o755);
  const accountFilePath = join(serverRoot, 'accounts');
  const readErrorLog = (): string =>
    readFileSync(join(serverRoot, 'error.log'), 'utf8');
  const { cert, key } = await generateCertificate();
  writeFileSync(join(serverRoot, 'identity.pem'), `${cert}\n${key}`);
  writeFileSync(join(serverRoot, 'error.log'), '');

  const port = await findFreePort();
  const child = spawn(
    APACHE_PATH,
    ['-d', serverRoot, '-f', resolve('dev/ntlm/httpd.conf'), '-DNO_DETACH'],
    {
      stdio: 'inherit',
      env: {
        MODULE_DIRECTORY,
        PORT: port,
        UPSTREAM_URL: upstreamUrl,
        NTLM_USER_FILE: accountFilePath,
        // Level 5 refuses LM and NTLMv1.
        LM_COMPAT_LEVEL: '5',
        LC_ALL: 'C.UTF-8',
      },
    },
  );
  const exitEvent = once(child, 'exit');
  await waitUntil(
    () =>
      child.exitCode !== null ||
      readErrorLog().includes('resuming normal operations'),
  );
  if (child.exitCode !== null) {
    throw new Error(
      `Apache exited with code ${child.exitCode}: ${readErrorLog()}`,
    );
  }

  return {
    url: `https://127.0.0.1:${port}`,
    certificate: cert,
    setAccount: ({ domain, username, password }) =>
      writeFileSync(accountFilePath, `${domain}:${username}:${password}\n`),
    countFailedLogons: () =>
      readErrorLog().match(/gss_accept_sec_context\(\) failed/g)?.length ?? 0,
    async close() {
      child.kill();
      await exitEvent;
      rmSync(serverRoot, { recursive: true });
    },
  };
}
