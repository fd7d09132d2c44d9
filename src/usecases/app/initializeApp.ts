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
import { refreshPermissions } from '../permissions/refreshPermissions';

/** Opens the local data and restores the session. It sends no request, so it works offline. */
export async function initializeApp(
  services: DeviceServices,
  transport: HttpTransport,
): Promise<AppDependencies> {
  const [database, token, settingsStore] = await Promise.all([
    openDatabase(services.sqlite),
    services.tokenStorage.getToken(),
    loadSettingsStore(services.settingsStorage),
  ]);
  const authStore = createAuthStore({
    ...(await getAccountState(database)),
    token,
  });
  const backend = createBackendClient({
    transport,
    getToken: () => authStore.getState().token,
    onUnauthorized() {
      authStore.setState({ token: null });
      services.tokenStorage.clearToken().catch(services.reportError);
    },
  });

  const dependencies = {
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
  await refreshPermissions(dependencies);
  return dependencies;
}
