import type { PermissionName } from '../../services/Permissions';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';

/** Asks for a permission, or opens system settings where asking is blocked. Returns whether it is granted. */
export async function requestPermission(
  dependencies: AppDependencies,
  name: PermissionName,
): Promise<boolean> {
  const { permissions, permissionStore } = dependencies;
  if (permissionStore.getState()[name] === 'blocked') {
    await permissions.openSystemSettings();
    return false;
  }
  const state = await permissions.requestPermission(name);
  permissionStore.setState({ [name]: state });
  updateDeviceIntegrations(dependencies).catch(dependencies.reportError);
  return state === 'granted';
}
