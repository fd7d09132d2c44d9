import type { TaskFields } from '@afterdial/contracts';
import { queueUpdate } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

export function setTaskStatus(
  dependencies: AppDependencies,
  taskId: string,
  status: TaskFields['status'],
): Promise<void> {
  return commitWrites(dependencies, transaction =>
    queueUpdate(transaction, 'task', taskId, { status }),
  );
}
