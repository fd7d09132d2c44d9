import { startFakeDynamicsOnPremises } from '../../../../../dev/crm/dynamics/startFakeDynamicsOnPremises.ts';
import { createOnPremisesProvider } from './createOnPremisesProvider.ts';
import { ClientIdError, RejectedLogonError } from './signInErrors.ts';

let dynamics;

beforeEach(async () => {
  dynamics = await startFakeDynamicsOnPremises({
    port: 0,
    getNow: () => new Date(),
  });
});
afterEach(() => dynamics.close());

function signIn(loginValues = {}) {
  return createOnPremisesProvider({
    allowedPrivateAddresses: ['127.0.0.1'],
    rootCertificates: [dynamics.certificate],
  }).signIn({ ...dynamics.getLogin(), ...loginValues });
}

describe.each(['NTLM', 'Negotiate', 'AD FS'])('with %s', authentication => {
  beforeEach(() => {
    dynamics.state.authentication = authentication;
  });

  it('returns the organization and the CRM user', async () => {
    expect(await signIn()).toMatchObject({
      instanceUrl: `${dynamics.url}/Sales`,
      organizationId: dynamics.state.dataverse.organizationId,
      crmUserId: dynamics.state.dataverse.userId,
    });
  });

  it('accepts a user principal name', async () => {
    const grant = await signIn({
      domain: '',
      username: 'dwhitlock@marlow.example',
    });

    expect(grant.crmUserId).toBe(dynamics.state.dataverse.userId);
  });

  it('accepts a password with reserved and non-ASCII characters', async () => {
    dynamics.state.password = 'Größe &=+% 密码 🔑';

    expect((await signIn()).crmUserId).toBe(dynamics.state.dataverse.userId);
  });

  it('causes one failed logon for a wrong password', async () => {
    await expect(signIn({ password: 'wrong' })).rejects.toThrow(
      RejectedLogonError,
    );

    expect(dynamics.state.failedLogonCount).toBe(1);
  });

  it.each(['9.1', '9.0', '8.2'])(
    'uses API version %s where it is the latest',
    async version => {
      dynamics.state.latestApiVersion = version;

      const { credentials } = await signIn();

      expect(credentials.serviceRoot).toBe(
        `${dynamics.url}/Sales/api/data/v${version}/`,
      );
    },
  );
});

it.each(['', 'unregistered'])(
  'refuses the AD FS client ID %j',
  async clientId => {
    dynamics.state.authentication = 'AD FS';

    await expect(signIn({ clientId })).rejects.toThrow(ClientIdError);
  },
);

it('reports an address that names no organization', async () => {
  await expect(signIn({ serverUrl: `${dynamics.url}/Other` })).rejects.toThrow(
    'No Dynamics 365 organization',
  );
});

it('reports a disabled organization', async () => {
  dynamics.state.dataverse.accessErrorCode = '0x8004a104';

  await expect(signIn()).rejects.toThrow('organization is disabled');
});

it('reports an unreachable server', async () => {
  await dynamics.close();

  await expect(signIn()).rejects.toThrow('The server couldn’t be reached.');
});
