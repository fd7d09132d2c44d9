import type { PermissionName } from '../../services/Permissions';
import type { AppDependencies } from '../AppDependencies';
import { requestPermission } from './requestPermission';

/** Returns whether the permission is granted, after asking where the system allows it. It never opens system settings. */
export async function ensurePermission(
  dependencies: AppDependencies,
  name: PermissionName,
): Promise<boolean> {
  const state = dependencies.permissionStore.getState()[name];
  return state === 'denied'
    ? requestPermission(dependencies, name)
    : state === 'granted';
}
