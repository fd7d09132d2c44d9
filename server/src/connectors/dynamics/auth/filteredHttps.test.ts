import { startHttpsStub } from '../../../../../dev/testing/startHttpsStub.ts';
import { createOnPremisesProvider } from './createOnPremisesProvider.ts';

// Every URL in this file, including the refused ones, names the loopback stub.

let stub;

beforeEach(async () => {
  stub = await startHttpsStub();
});
afterEach(() => stub.close());

function signIn({ host = '127.0.0.1', ...policyValues } = {}) {
  return createOnPremisesProvider({ ...stub.policy, ...policyValues }).signIn({
    serverUrl: `https://${host}:${stub.port}`,
    domain: 'CORP',
    username: 'dana',
    password: 'secret',
    clientId: 'client-id',
  });
}

function serveAdfsChallenge(adfsOrigin) {
  const challenge = `Bearer authorization_uri=${adfsOrigin}/adfs/oauth2/authorize`;
  stub.handleRequest = (_request, response) =>
    response.writeHead(401, { 'WWW-Authenticate': challenge }).end();
}

it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'opens no connection to the private host %s',
  async host => {
    await expect(signIn({ host, allowedPrivateAddresses: [] })).rejects.toThrow(
      'private network',
    );

    expect(stub.connectionCount).toBe(0);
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

  expect(stub.requests).toEqual([]);
});

it('follows no redirect', async () => {
  stub.handleRequest = (_request, response) =>
    response.writeHead(302, { Location: '/sign-in' }).end();

  await expect(signIn()).rejects.toThrow('leads to a web page');

  expect(stub.requests.map(request => request.url)).not.toContain('/sign-in');
});

it('refuses a sign-in page with status 200', async () => {
  stub.handleRequest = (_request, response) =>
    response.end('<html>Sign in</html>');

  await expect(signIn()).rejects.toThrow('leads to a web page');
});

it('sends no password to an AD FS address without https', async () => {
  serveAdfsChallenge(`http://127.0.0.1:${stub.port}`);

  await expect(signIn()).rejects.toThrow('isn’t a valid https address');

  expect(stub.connectionCount).toBe(1);
});

it('opens no connection to an AD FS address that the operator has not allowed', async () => {
  serveAdfsChallenge(`https://[::ffff:127.0.0.1]:${stub.port}`);

  await expect(signIn()).rejects.toThrow('private network');

  expect(stub.connectionCount).toBe(1);
});

it('reports a server that offers only an outdated TLS version', async () => {
  await stub.close();
  stub = await startHttpsStub({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1' });

  await expect(signIn()).rejects.toThrow('TLS 1.2 or later');
});

it('stops reading a response above 32 MiB', async () => {
  stub.handleRequest = (_request, response) =>
    response.end(Buffer.alloc(33 * 1024 * 1024));

  await expect(signIn()).rejects.toThrow('more data than Afterdial accepts');
});

it('reports a connection that closes after the request as unanswered', async () => {
  stub.handleRequest = request => request.socket.destroy();

  await expect(signIn()).rejects.toMatchObject({ kind: 'unanswered' });
});
