import type { Account } from '@afterdial/contracts';
import { createBackendClient } from '../../api/createBackendClient';
import type { HttpTransport } from '../../api/createHttpClient';
import { openDatabase } from '../../database/openDatabase';
import { createSerialRunner } from '../../domain/createSerialRunner';
import { getAccountState } from '../../repositories/accountStateRepository';
import type { DeviceServices } from '../../services/DeviceServices';
import { createAuthStore } from '../../store/createAuthStore';
import { createPermissionStore } from '../../store/createPermissionStore';
import { createSyncStore } from '../../store/createSyncStore';
import { loadSettingsStore } from '../../store/loadSettingsStore';
import type { AppDependencies } from '../AppDependencies';
import { createBilling } from '../billing/createBilling';
import { refreshPermissions } from '../permissions/refreshPermissions';
import { updateDeviceIntegrations } from './updateDeviceIntegrations';

async function restoreToken(
  { tokenStorage, reportError }: DeviceServices,
  account: Account | null,
): Promise<string | null> {
  if (!account) {
    // iOS keeps the keychain after an uninstall, so a stored token can be another user's.
    await tokenStorage.clearToken();
    return null;
  }
  try {
    return await tokenStorage.getToken();
  } catch (error) {
    // Android can lose the entry's key for good. A new sign-in replaces the entry and keeps the queue.
    reportError(error);
    return null;
  }
}

/** Opens the local data and restores the session. It sends no request, so it works offline. */
export async function initializeApp(
  services: DeviceServices,
  transport: HttpTransport,
): Promise<AppDependencies> {
  const [database, settingsStore] = await Promise.all([
    openDatabase(services.sqlite),
    loadSettingsStore(services.settingsStorage),
  ]);
  const { account, clockOffsetMs } = await getAccountState(database);
  const token = await restoreToken(services, account);
  const authStore = createAuthStore({ token, account, clockOffsetMs });
  const backend = createBackendClient({
    transport,
    getToken: () => authStore.getState().token,
    onUnauthorized() {
      authStore.setState({ token: null });
      services.tokenStorage.clearToken().catch(services.reportError);
      updateDeviceIntegrations(dependencies).catch(services.reportError);
    },
  });

  const baseDependencies = {
    ...services,
    backend,
    database,
    authStore,
    settingsStore,
    permissionStore: createPermissionStore(),
    syncStore: createSyncStore(),
    runWithSyncLock: createSerialRunner(),
    runWithIntegrationLock: createSerialRunner(),
    runWithAddressBookLock: createSerialRunner(),
    runWithUploadLock: createSerialRunner(),
  };
  const dependencies = {
    ...baseDependencies,
    billing: createBilling(baseDependencies),
  };
  await refreshPermissions(dependencies);
  return dependencies;
}
