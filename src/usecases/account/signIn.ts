import type { VerifyRequest } from '@afterdial/contracts';
import { storeAccount } from '../../sync/storeAccount';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';
import { captureCalls } from '../calls/captureCalls';
import { runSyncCycle } from '../sync/runSyncCycle';

export async function signIn(
  dependencies: AppDependencies,
  request: VerifyRequest,
): Promise<void> {
  const { authStore, backend, tokenStorage, reportError } = dependencies;
  await dependencies.runWithSyncLock(async () => {
    const { token, account } = await backend.verifySignInCode(request);
    // With no token, this removes the notifications, copies and location points of an ended session.
    await updateDeviceIntegrations(dependencies);
    // The account comes first: it clears another user's data before the new token can send it.
    await storeAccount(dependencies, account);
    await tokenStorage.setToken(token);
    authStore.setState({ token });
  });
  captureCalls(dependencies).catch(reportError);
  runSyncCycle(dependencies).catch(reportError);
}
