import { createOnPremisesProvider } from '../../server/src/connectors/dynamics/auth/createOnPremisesProvider.ts';
import { ApiUser } from '../testing/ApiUser.ts';
import { buildCallFields } from '../testing/builders.ts';
import { connectCrm } from '../testing/connectCrm.ts';
import { startTestBackend } from '../testing/startTestBackend.ts';
import { startApache } from './startApache.ts';

let backend;
let dynamics;
let apache;
let login;
let user;

beforeEach(async () => {
  backend = await startTestBackend();
  dynamics = backend.crms.dynOnPrem;
  dynamics.state.authentication = 'none';
  apache = await startApache(dynamics.url);
  backend.server.context.crmProviders.dynOnPrem = createOnPremisesProvider({
    allowedPrivateAddresses: ['127.0.0.1'],
    rootCertificates: [apache.certificate],
  });
  login = { ...dynamics.getLogin(), serverUrl: `${apache.url}/Sales` };
  apache.setAccount(login);
  user = await new ApiUser(backend).signIn();
  await connectCrm(user, 'dynOnPrem', { login });
  await user.waitUntilIdle();
});

afterEach(async () => {
  await backend.close();
  await apache?.close();
});

it('logs a call', async () => {
  await user.createRecord('activity', buildCallFields({ durationSec: 120 }));
  await user.waitUntilIdle();

  expect(dynamics.listLoggedActivities()).toMatchObject([
    { kind: 'call', durationSec: 120 },
  ]);
});

describe('after a password change with 20 calls queued', () => {
  beforeEach(async () => {
    login.password = 'Größe 密码 2027';
    apache.setAccount(login);
    await Promise.all(
      Array.from({ length: 20 }, () =>
        user.createRecord('activity', buildCallFields()),
      ),
    );
    await user.pullFromCrm();
  });

  it('has caused one failed logon', () => {
    expect(apache.countFailedLogons()).toBe(1);
  });

  it('logs the 20 calls after reconnecting', async () => {
    await connectCrm(user, 'dynOnPrem', { login });
    await user.waitUntilIdle();

    expect(dynamics.listLoggedActivities()).toHaveLength(20);
  });
});
