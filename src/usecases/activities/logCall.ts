import type { ActivityFields } from '@afterdial/contracts';
import { v4 as uuidv4 } from 'uuid';
import { queueCreate } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';
import { resolveCallContact } from './resolveCallContact';

/** Queues a call that the user entered because the phone did not report it. */
export function logCall(
  dependencies: AppDependencies,
  call: ActivityFields,
): Promise<void> {
  return commitWrites(dependencies, async transaction =>
    queueCreate(transaction, 'activity', uuidv4(), {
      ...call,
      ...(await resolveCallContact(transaction, call.contactId)),
    }),
  );
}
