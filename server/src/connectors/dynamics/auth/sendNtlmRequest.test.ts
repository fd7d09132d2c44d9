import { startHttpsStub } from '../../../../../dev/testing/startHttpsStub.ts';
import { sendNtlmRequest } from './sendNtlmRequest.ts';

let stub;

beforeAll(async () => {
  stub = await startHttpsStub();
});
afterAll(() => stub.close());

function sendRequest() {
  return sendNtlmRequest(
    stub.policy,
    { scheme: 'NTLM', domain: 'CORP', username: 'dana', password: 'secret' },
    { method: 'GET', url: stub.url, headers: {} },
  );
}

function serveResponse(status, headers) {
  stub.handleRequest = (_request, response) =>
    response.writeHead(status, headers).end();
}

/** Answers every NTLM message with a challenge that has `flags` and an empty target info list. */
function serveChallenge(flags, headers = {}) {
  const challenge = Buffer.alloc(52);
  challenge.write('NTLMSSP\0\x02');
  challenge.writeUInt32LE(flags, 20);
  challenge.writeUInt16LE(4, 40);
  challenge.writeUInt32LE(48, 44);
  serveResponse(401, {
    'WWW-Authenticate': `NTLM ${challenge.toString('base64')}`,
    ...headers,
  });
}

it.each([
  ['target info', 0x00080201],
  ['extended security', 0x00800201],
])(
  'refuses to fall back to NTLMv1 for a challenge without %s',
  async (_name, flags) => {
    serveChallenge(flags);

    await expect(sendRequest()).rejects.toThrow(
      'doesn’t offer Windows sign-in with NTLMv2',
    );
  },
);

it('does not report a connection closed after the challenge as a wrong password', async () => {
  serveChallenge(0x00880201, { Connection: 'close' });

  await expect(sendRequest()).rejects.toThrow(
    'closed the connection during sign-in',
  );
});

it.each([
  [200, 'transient'],
  [302, 'transient'],
  [404, 'transient'],
  [503, 'transient'],
  [429, 'rateLimited'],
])(
  "classifies a gateway's status %i in place of the challenge as %s",
  async (status, kind) => {
    serveResponse(status);

    await expect(sendRequest()).rejects.toMatchObject({ kind });
  },
);
