import { once } from 'node:events';
import { createServer } from 'node:https';
import { generateCertificate } from '../../../../../dev/crm/dynamics/auth/generateCertificate.ts';
import { createOnPremisesProvider } from './createOnPremisesProvider.ts';

// Every URL in this file, including the refused ones, names the loopback server below.

let tlsIdentity;
let server;
let port;
let connectionCount;
let requests;
let handleRequest;

beforeEach(async () => {
  tlsIdentity = await generateCertificate();
  connectionCount = 0;
  requests = [];
  handleRequest = (_request, response) => response.writeHead(404).end();
  server = createServer(tlsIdentity, (request, response) => {
    requests.push(request);
    handleRequest(request, response);
  }).on('connection', () => connectionCount++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  ({ port } = server.address());
});
afterEach(() => once(server.close(), 'close'));

function signIn({ host = '127.0.0.1', ...policyValues } = {}) {
  return createOnPremisesProvider({
    allowedPrivateAddresses: ['127.0.0.1'],
    rootCertificates: [tlsIdentity.cert],
    ...policyValues,
  }).signIn({
    serverUrl: `https://${host}:${port}`,
    domain: 'CORP',
    username: 'dana',
    password: 'secret',
    clientId: 'client-id',
  });
}

function serveAdfsChallenge(adfsOrigin) {
  const challenge = `Bearer authorization_uri=${adfsOrigin}/adfs/oauth2/authorize`;
  handleRequest = (_request, response) =>
    response.writeHead(401, { 'WWW-Authenticate': challenge }).end();
}

/** Answers every NTLM message with a challenge that has `flags` and an empty target info list. */
function serveNtlmChallenge(flags, headers = {}) {
  const challenge = Buffer.alloc(52);
  challenge.write('NTLMSSP\0\x02');
  challenge.writeUInt32LE(flags, 20);
  challenge.writeUInt16LE(4, 40);
  challenge.writeUInt32LE(48, 44);
  handleRequest = (_request, response) =>
    response
      .writeHead(401, {
        'WWW-Authenticate': `NTLM ${challenge.toString('base64')}`,
        ...headers,
      })
      .end();
}

it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'opens no connection to the private host %s',
  async host => {
    await expect(signIn({ host, allowedPrivateAddresses: [] })).rejects.toThrow(
      'private network',
    );

    expect(connectionCount).toBe(0);
  },
);

it('reaches a private address inside an allowed range', async () => {
  await expect(
    signIn({ allowedPrivateAddresses: ['127.0.0.0/8'] }),
  ).rejects.toThrow('No Dynamics 365 organization');
});

it('sends no request to a server with an untrusted certificate', async () => {
  await expect(signIn({ rootCertificates: undefined })).rejects.toThrow(
    'certificate is untrusted',
  );

  expect(requests).toEqual([]);
});

it('follows no redirect', async () => {
  handleRequest = (_request, response) =>
    response.writeHead(302, { Location: '/sign-in' }).end();

  await expect(signIn()).rejects.toThrow('leads to a web page');

  expect(requests.map(request => request.url)).not.toContain('/sign-in');
});

it('does not take a sign-in page with status 200 for a connection', async () => {
  handleRequest = (_request, response) => response.end('<html>Sign in</html>');

  await expect(signIn()).rejects.toThrow('leads to a web page');
});

it('sends no password to an AD FS address without https', async () => {
  serveAdfsChallenge(`http://127.0.0.1:${port}`);

  await expect(signIn()).rejects.toThrow('isn’t a valid https address');

  expect(connectionCount).toBe(1);
});

it('opens no connection to an AD FS address that the operator has not allowed', async () => {
  serveAdfsChallenge(`https://[::ffff:127.0.0.1]:${port}`);

  await expect(signIn()).rejects.toThrow('private network');

  expect(connectionCount).toBe(1);
});

it('says when the server offers only an outdated TLS version', async () => {
  server.setSecureContext({
    ...tlsIdentity,
    minVersion: 'TLSv1',
    maxVersion: 'TLSv1.1',
  });

  await expect(signIn()).rejects.toThrow('TLS 1.2 or later');
});

it('stops reading a response above 32 MiB', async () => {
  handleRequest = (_request, response) =>
    response.end(Buffer.alloc(33 * 1024 * 1024));

  await expect(signIn()).rejects.toThrow('more data than Afterdial accepts');
});

it('reports a connection that closes after the request as unanswered', async () => {
  handleRequest = request => request.socket.destroy();

  await expect(signIn()).rejects.toMatchObject({ kind: 'unanswered' });
});

it.each([
  ['target info', 0x00080201],
  ['extended security', 0x00800201],
])(
  'refuses to fall back to NTLMv1 for a challenge without %s',
  async (_name, flags) => {
    serveNtlmChallenge(flags);

    await expect(signIn()).rejects.toThrow(
      'doesn’t offer Windows sign-in with NTLMv2',
    );
  },
);

it('does not take a connection closed after the challenge for a wrong password', async () => {
  serveNtlmChallenge(0x00880201, { Connection: 'close' });

  await expect(signIn()).rejects.toThrow(
    'closed the connection during sign-in',
  );
});
