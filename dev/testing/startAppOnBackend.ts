import type { CrmType } from '@afterdial/contracts';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { signIn } from '../../src/usecases/account/signIn';
import { initializeApp } from '../../src/usecases/app/initializeApp';
import type { AppDependencies } from '../../src/usecases/AppDependencies';
import { syncWithServer } from '../../src/usecases/sync/runSyncCycle';
import type { DevBackend } from '../backend/DevBackend.ts';
import type { ApiUser } from './ApiUser.ts';
import { createConnectedUser } from './connectCrm.ts';
import { createTestDevice, type TestDevice } from './createTestApp';

interface AppOnBackend {
  device: TestDevice;
  dependencies: AppDependencies;
  /** A second client of the same user, which sees the server's copy. */
  user: ApiUser;
  /** Each entry drops the response to the next request with that HTTP method. */
  droppedResponseMethods: Set<string>;
}

/** Returns the real app on a fake device, signed in to the real server and on its clock. */
export async function startAppOnBackend(
  backend: DevBackend,
  crmType: CrmType,
): Promise<AppOnBackend> {
  const user = await createConnectedUser(backend, crmType);
  const device = createTestDevice({}, () => backend.getNow().getTime());
  // Only the foreground app polls, and no timer of the fake clock fires by itself.
  device.lifecycle.setState('background');

  const droppedResponseMethods = new Set<string>();
  const adapter: AxiosAdapter = async config => {
    // The sign-in routes are rate-limited by client address.
    config.headers.set(
      'X-Forwarded-For',
      user.http.defaults.headers['X-Forwarded-For'],
    );
    const response = await axios.getAdapter('http')({
      ...config,
      proxy: false,
    });
    if (droppedResponseMethods.delete(String(config.method).toUpperCase())) {
      throw new AxiosError(
        'The response was dropped',
        AxiosError.ECONNABORTED,
        config,
      );
    }
    return response;
  };
  const dependencies = await initializeApp(device, {
    baseURL: backend.apiUrl,
    adapter,
  });
  const email = (await user.getSyncPage()).account.user.authProviderId;
  await user.http.post('/auth/code', { email });
  await signIn(dependencies, {
    email,
    code: backend.inbox.getSignInCode(email),
  });
  await syncWithServer(dependencies);
  return { device, dependencies, user, droppedResponseMethods };
}
