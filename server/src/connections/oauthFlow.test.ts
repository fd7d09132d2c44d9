import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import {
  authorizeInBrowser,
  connectCrm,
  createConnectedUser,
} from '../../../dev/testing/connectCrm.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import { createLogger } from '../http/createLogger.ts';

const logLines = [];
let backend;
let dynamics;
let user;

beforeAll(async () => {
  backend = await startTestBackend({
    logger: createLogger('debug', { write: line => logLines.push(line) }),
  });
  dynamics = backend.crms.dynCloud;
});
afterAll(() => backend.close());

beforeEach(() => {
  dynamics.state.disabledEnvironmentNames = [];
  dynamics.state.tokenError = null;
});

// A pull that outlives its test would request tokens during the next one.
afterEach(() => user.waitUntilIdle());

function connectWithoutEnvironment(parameters = {}) {
  return connectCrm(user, 'dynCloud', {
    ...parameters,
    environmentId: undefined,
  });
}

describe('connecting Dynamics 365', () => {
  beforeEach(async () => {
    user = await new ApiUser(backend).signIn();
  });

  it('lists several environments, production first', async () => {
    expect(await connectWithoutEnvironment()).toMatchObject({
      status: 'needsEnvironment',
      environments: [
        { name: 'Marlow Sales', isProduction: true },
        { name: 'Marlow Training', isProduction: false },
      ],
    });
  });

  it('connects the chosen environment with the code that listed it', async () => {
    const parameters = await authorizeInBrowser(user, 'dynCloud');
    const { environments } = await connectWithoutEnvironment(parameters);

    const result = await connectCrm(user, 'dynCloud', {
      ...parameters,
      environmentId: environments[1].id,
    });

    expect(result.account.connection.instanceUrl).toBe(
      'https://marlow-training.crm.dynamics.com',
    );
  });

  it('keeps the tokens out of responses, logs and stored plaintext', async () => {
    const { database } = backend.server.context;

    const visibleText = JSON.stringify([
      await connectWithoutEnvironment(),
      await connectCrm(user, 'dynCloud'),
      await user.waitUntilIdle(),
      await database.selectFrom('authorizations').selectAll().execute(),
      await database.selectFrom('connections').selectAll().execute(),
      logLines,
    ]);

    const { refreshTokens, resourcesByAccessToken } = dynamics.state;
    const tokens = [...refreshTokens, ...Object.keys(resourcesByAccessToken)];
    expect(tokens.filter(token => visibleText.includes(token))).toEqual([]);
  });

  it('connects the only enabled environment without asking', async () => {
    dynamics.state.disabledEnvironmentNames = ['Marlow Training'];

    const result = await connectWithoutEnvironment();

    expect(result.account.connection.instanceUrl).toBe(
      'https://marlow.crm.dynamics.com',
    );
  });

  it('names the administrator when the account has no environment', async () => {
    dynamics.state.disabledEnvironmentNames = [
      'Marlow Sales',
      'Marlow Training',
    ];

    expect(await connectWithoutEnvironment()).toEqual({
      status: 'error',
      message:
        'This account has no Dynamics 365 environment. Use another account, or ask your Dynamics 365 administrator to add you.',
    });
  });

  it('names the administrator when their approval is needed', async () => {
    dynamics.state.tokenError = { error: 'invalid_grant', code: 90094 };

    expect(await connectCrm(user, 'dynCloud')).toEqual({
      status: 'error',
      message:
        'Your Microsoft 365 administrator needs to approve Afterdial before you can connect.',
    });
  });
});

describe('a Dynamics 365 connection', () => {
  beforeEach(async () => {
    user = await createConnectedUser(backend, 'dynCloud');
  });

  async function getStatusAfterPull() {
    return (await user.pullFromCrm()).account.connection.status;
  }

  it('refreshes an expired access token once for several pulls', async () => {
    dynamics.expireAccessTokens();
    dynamics.faults.requestLines.length = 0;

    await user.pullFromCrm();
    await user.pullFromCrm();

    expect(
      dynamics.faults.requestLines.filter(line => line.endsWith('/token')),
    ).toHaveLength(1);
  });

  it('needs a new sign-in after its refresh token is revoked', async () => {
    dynamics.revokeAccess();

    expect(await getStatusAfterPull()).toBe('needsReauth');
  });

  it('stays connected through an outage of the token endpoint', async () => {
    dynamics.expireAccessTokens();
    dynamics.faults.failNext('htmlErrorPage', /\/token$/);

    expect(await getStatusAfterPull()).toBe('connected');
  });

  it('recovers without a new sign-in once an expired client secret is replaced', async () => {
    dynamics.expireAccessTokens();
    dynamics.state.tokenError = { error: 'invalid_client', code: 7000222 };
    const statusWithExpiredSecret = await getStatusAfterPull();

    dynamics.state.tokenError = null;

    expect([statusWithExpiredSecret, await getStatusAfterPull()]).toEqual([
      'error',
      'connected',
    ]);
  });

  it('keeps its id when the same environment is reconnected', async () => {
    const previousConnectionId = user.crmConnectionId;

    const result = await connectCrm(user, 'dynCloud');

    expect(result.account.connection.id).toBe(previousConnectionId);
  });

  it('needs confirmation to change to another environment', async () => {
    const result = await connectCrm(user, 'dynCloud', {
      environmentId: dynamics.state.sandbox.organizationId,
    });

    expect(result).toEqual({ status: 'needsConfirmation' });
  });

  it('is deleted by a disconnect', async () => {
    await user.http.delete('/crm/connection');

    expect((await user.http.get('/account')).data.connection).toBeNull();
  });
});
