import {
  deleteDialedCalls,
  listDialedCalls,
} from '../../repositories/dialedCallRepository';
import type { AppDependencies } from '../AppDependencies';
import { listObservedCalls } from './listObservedCalls';

/**
 * On iOS, deletes the numbers dialled up to `dialedUntil` that no call has followed. Otherwise the
 * user's next call, which may be personal, would be logged to the contact.
 */
export async function discardCancelledDials(
  dependencies: AppDependencies,
  dialedUntil: Date,
): Promise<void> {
  const { database } = dependencies;
  const boundDialTimes = (await listObservedCalls(dependencies)).map(
    call => call.dialedCall?.dialedAt,
  );
  const dialedCalls = await listDialedCalls(database, dialedUntil);
  await deleteDialedCalls(
    database,
    dialedCalls.filter(({ dialedAt }) => !boundDialTimes.includes(dialedAt)),
  );
}
