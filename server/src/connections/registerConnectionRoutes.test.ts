import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import { buildCallFields } from '../../../dev/testing/builders.ts';
import {
  authorizeInBrowser,
  connectCrm,
} from '../../../dev/testing/connectCrm.ts';
import { startSalesforceBackend } from '../../../dev/testing/startSalesforceBackend.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';
import { createLogger } from '../http/createLogger.ts';

const logLines = [];
let backend;
let salesforce;
let user;

beforeAll(async () => {
  backend = await startSalesforceBackend({
    logger: createLogger('debug', { write: line => logLines.push(line) }),
  });
  salesforce = backend.crms.sfCloud;
});
beforeEach(async () => {
  await backend.resetSalesforce();
  user = await new ApiUser(backend).signIn();
});
afterAll(() => backend.close());

it('reports the organization and the CRM user after connecting', async () => {
  const result = await connectCrm(user);

  expect(result.account.connection).toMatchObject({
    status: 'connected',
    instanceUrl: 'https://marlow-cold.my.salesforce.com',
    crmUserName: 'Dana Whitlock',
  });
});

it('keeps CRM tokens and the OAuth code out of responses, logs and stored plaintext', async () => {
  const parameters = await authorizeInBrowser(user, 'sfCloud');
  const result = await connectCrm(user, 'sfCloud', parameters);
  const page = await user.waitUntilIdle();
  const rows = await backend.server.context.database
    .selectFrom('connections')
    .selectAll()
    .execute();

  const [grant] = salesforce.state.grants;
  const visibleText = JSON.stringify([result, page, rows, logLines]);
  const secrets = [
    grant.refreshToken,
    ...grant.accessTokens,
    parameters.code.replaceAll('=', ''),
  ];
  expect(secrets.filter(secret => visibleText.includes(secret))).toEqual([]);
});

it('refuses a return URL that is not allow-listed', async () => {
  const response = await user.http.post('/crm/authorize', {
    crmType: 'sfCloud',
    returnUrl: 'other-app://callback',
  });

  expect(response.data.error).toMatchObject({
    code: 'invalidRequest',
    field: 'returnUrl',
  });
});

it('lets only the user who started an authorization finish it', async () => {
  const parameters = await authorizeInBrowser(user, 'sfCloud');
  const otherUser = await new ApiUser(backend).signIn();

  const result = await connectCrm(otherUser, 'sfCloud', parameters);

  expect(result.status).toBe('needsReauth');
});

it('answers a repeated connect request with the same connection', async () => {
  const parameters = await authorizeInBrowser(user, 'sfCloud');
  const first = await connectCrm(user, 'sfCloud', parameters);

  const second = await connectCrm(user, 'sfCloud', parameters);

  expect(second.account.connection.id).toBe(first.account.connection.id);
});

it('names the administrator when the edition has no API', async () => {
  salesforce.state.isApiEnabled = false;

  expect(await connectCrm(user)).toEqual({
    status: 'error',
    message:
      'This Salesforce edition has no API access. Your Salesforce administrator can add it.',
  });
});

it('revokes the refresh token on disconnect', async () => {
  await connectCrm(user);
  await user.waitUntilIdle();

  await user.http.delete('/crm/connection');

  await expect(
    waitUntil(() => salesforce.state.grants.length === 0),
  ).resolves.toBe(true);
});

describe('connecting another organization', () => {
  beforeEach(async () => {
    await connectCrm(user);
    await user.waitUntilIdle();
    salesforce.state.organizationId = '00D000000000002AAA';
  });

  it('needs confirmation', async () => {
    expect(await connectCrm(user)).toEqual({ status: 'needsConfirmation' });
  });

  it('refuses a write that was made for the previous organization', async () => {
    const previousConnectionId = user.crmConnectionId;
    await connectCrm(user, 'sfCloud', { isReplacementConfirmed: true });
    user.crmConnectionId = previousConnectionId;

    const response = await user.postRecord('activity', buildCallFields());

    expect(response.status).toBe(409);
  });
});
