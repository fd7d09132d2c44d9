import { getFieldNames } from '@afterdial/contracts';
import type { AppDependencies } from '../AppDependencies';

/** Reads every permission again, because system settings can change them at any time. */
export async function refreshPermissions({
  permissions,
  permissionStore,
}: AppDependencies): Promise<void> {
  await Promise.all(
    getFieldNames(permissionStore.getState()).map(async name => {
      const state = await permissions.checkPermission(name);
      // Android reports "blocked" only in answer to a request, and "denied" in a later check.
      const isStillBlocked =
        state === 'denied' && permissionStore.getState()[name] === 'blocked';
      permissionStore.setState({ [name]: isStillBlocked ? 'blocked' : state });
    }),
  );
}
