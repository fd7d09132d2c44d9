import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import { buildCallFields, MINUTE_MS } from '../../../dev/testing/builders.ts';
import {
  connectCrm,
  createConnectedUser,
} from '../../../dev/testing/connectCrm.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import { createLogger } from '../http/createLogger.ts';

const LOGON_WINDOW_MS = 15 * MINUTE_MS;

const logLines = [];
let backend;
let dynamics;
let user;

beforeAll(async () => {
  backend = await startTestBackend({
    logger: createLogger('debug', { write: line => logLines.push(line) }),
  });
  dynamics = backend.crms.dynOnPrem;
});
afterAll(() => backend.close());

beforeEach(async () => {
  await backend.advanceClock(LOGON_WINDOW_MS);
  dynamics.state.authentication = 'NTLM';
  dynamics.state.failedLogonCount = 0;
  user = await new ApiUser(backend).signIn();
});

// A pull that outlives its test would log on during the next one.
afterEach(() => user.waitUntilIdle());

function connectWithLogin(loginValues) {
  return connectCrm(user, 'dynOnPrem', {
    login: { ...dynamics.getLogin(), ...loginValues },
  });
}

function sendWrongPasswords(requestCount) {
  return Promise.all(
    Array.from({ length: requestCount }, () =>
      connectWithLogin({ password: 'wrong' }),
    ),
  );
}

it('connects with a pasted page address and DOMAIN\\user', async () => {
  const result = await connectWithLogin({
    serverUrl: `${dynamics.url}/Sales/main.aspx#512`,
    domain: '',
    username: 'marlow\\DWhitlock',
  });

  expect(result.account.connection).toMatchObject({
    crmType: 'dynOnPrem',
    instanceUrl: `${dynamics.url}/Sales`,
    crmUserName: 'Dana Whitlock',
  });
});

it('keeps the password out of responses, logs and stored plaintext', async () => {
  const result = await connectCrm(user, 'dynOnPrem');
  const page = await user.waitUntilIdle();
  const rows = await backend.server.context.database
    .selectFrom('connections')
    .selectAll()
    .execute();

  expect(JSON.stringify([result, page, rows, logLines])).not.toContain(
    dynamics.state.password,
  );
});

it('asks for a client ID when the server uses AD FS', async () => {
  dynamics.state.authentication = 'AD FS';

  expect((await connectWithLogin({ clientId: '' })).status).toBe(
    'needsClientId',
  );
});

it.each([
  [false, 'needsConfirmation'],
  [true, 'connected'],
])(
  'answers a change of organization with isReplacementConfirmed=%s with %s',
  async (isReplacementConfirmed, expectedStatus) => {
    await connectCrm(user, 'sfCloud');

    const result = await connectCrm(user, 'dynOnPrem', {
      isReplacementConfirmed,
    });

    expect(result.status).toBe(expectedStatus);
  },
);

it('lets 3 of 10 parallel wrong passwords reach the server', async () => {
  await sendWrongPasswords(10);

  expect(dynamics.state.failedLogonCount).toBe(3);
});

it('limits a Windows account whichever user and name format tries it', async () => {
  await sendWrongPasswords(3);
  user = await new ApiUser(backend).signIn();

  const result = await connectWithLogin({
    username: 'DWhitlock@marlow.example',
  });

  expect(result.message).toContain('Wait 15 minutes');
});

it('accepts the password again 15 minutes after the limit', async () => {
  await sendWrongPasswords(3);

  await backend.advanceClock(LOGON_WINDOW_MS);

  expect((await connectCrm(user, 'dynOnPrem')).status).toBe('connected');
});

it('answers a user’s 21st connect request in 5 minutes with 429', async () => {
  await sendWrongPasswords(20);

  expect((await user.http.post('/crm/connect', {})).status).toBe(429);
});

describe.each(['NTLM', 'AD FS'])(
  'after a password change with %s',
  authentication => {
    beforeEach(async () => {
      dynamics.state.authentication = authentication;
      user = await createConnectedUser(backend, 'dynOnPrem');
      dynamics.revokeAccess();
      await Promise.all(
        Array.from({ length: 5 }, () =>
          user.createRecord('activity', buildCallFields()),
        ),
      );
      await user.waitUntilIdle();
    });

    it('causes one failed logon for 5 calls and a pull', async () => {
      await user.pullFromCrm();

      expect(dynamics.state.failedLogonCount).toBe(1);
    });

    it('logs the queued calls after reconnecting', async () => {
      const initialCount = dynamics.listLoggedActivities().length;

      await connectCrm(user, 'dynOnPrem');
      await user.waitUntilIdle();

      expect(dynamics.listLoggedActivities().length - initialCount).toBe(5);
    });
  },
);

it('renews an expired AD FS token with the stored password', async () => {
  dynamics.state.authentication = 'AD FS';
  user = await createConnectedUser(backend, 'dynOnPrem');
  dynamics.expireAccessTokens();

  const page = await user.pullFromCrm();

  expect(page.account.connection).toMatchObject({
    status: 'connected',
    error: null,
  });
});
