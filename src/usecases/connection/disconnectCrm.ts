import { storeAccount } from '../../sync/storeAccount';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';

/** Revokes the CRM's credentials and removes its records from the server and the phone. */
export async function disconnectCrm(
  dependencies: AppDependencies,
): Promise<void> {
  const { backend } = dependencies;
  await dependencies.runWithSyncLock(async () => {
    await backend.disconnectCrm();
    await storeAccount(dependencies, await backend.getAccount());
  });
  await updateDeviceIntegrations(dependencies);
}
