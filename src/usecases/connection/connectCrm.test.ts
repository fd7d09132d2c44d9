import { createTestApp } from '../../../dev/testing/createTestApp';
import { authorizeCrm, connectCrm } from './connectCrm';

const CREDENTIALS = {
  crmType: 'dynOnPrem',
  login: {
    serverUrl: 'https://crm.example.com/Sales',
    domain: 'CORP',
    username: 'dana',
    password: 'windows-password',
    clientId: '',
  },
};

it.each([
  [null, 'The sign-in wasn’t finished.'],
  [
    'error=access_denied&error_description=AADSTS65004',
    'Access wasn’t allowed.',
  ],
  [
    'error=access_denied&error_description=AADSTS90094',
    'administrator needs to',
  ],
  ['error=temporarily_unavailable', 'Try again'],
  ['error=server_error', 'Try again'],
  ['error=OAUTH_APPROVAL_ERROR_GENERIC', 'administrator needs to'],
])('explains the sign-in result %j with "%s"', async (query, expectedText) => {
  const dependencies = {
    backend: { authorizeCrm: async () => ({ authorizationUrl: '' }) },
    browser: {
      openAuthSession: async () => query && new URLSearchParams(query),
    },
  };

  await expect(authorizeCrm(dependencies, 'dynCloud')).rejects.toThrow(
    expectedText,
  );
});

it('remembers an on-premises account without its password', async () => {
  const { dependencies, settingsStorage, waitUntilSynced } =
    await createTestApp();
  const account = await dependencies.backend.getAccount();
  dependencies.backend.connectCrm = async () => ({
    status: 'connected',
    account,
  });

  await connectCrm(dependencies, CREDENTIALS, async () => true);
  await waitUntilSynced();

  const settings = JSON.parse(await settingsStorage.getItem('settings'));
  expect(settings.onPremisesAccount).toEqual({
    domain: 'CORP',
    username: 'dana',
    clientId: '',
  });
});

it('sends no confirmation when the user keeps their organization', async () => {
  const { dependencies } = await createTestApp();
  const requests = [];
  dependencies.backend.connectCrm = async request => {
    requests.push(request);
    return { status: 'needsConfirmation' };
  };

  await connectCrm(dependencies, CREDENTIALS, async () => false);

  expect(requests).toMatchObject([{ isReplacementConfirmed: false }]);
});
