import type { PermissionName } from '../../services/Permissions';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';

/** Asks for a permission, or opens system settings where asking is blocked. Returns whether it is granted. */
export async function requestPermission(
  dependencies: AppDependencies,
  name: PermissionName,
): Promise<boolean> {
  const { permissions, permissionStore } = dependencies;
  const wasBlocked = permissionStore.getState()[name] === 'blocked';
  // Also when blocked, because on Android only a request shows that settings have lifted the block.
  const state = await permissions.requestPermission(name);
  permissionStore.setState({ [name]: state });
  if (wasBlocked && state === 'blocked') {
    await permissions.openSystemSettings();
  }
  updateDeviceIntegrations(dependencies).catch(dependencies.reportError);
  return state === 'granted';
}
