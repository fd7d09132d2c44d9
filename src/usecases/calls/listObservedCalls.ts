import {
  findDialedCall,
  type DialedCall,
} from '../../repositories/dialedCallRepository';
import type { ObservedCall } from '../../services/CallObserver';
import type { AppDependencies } from '../AppDependencies';

export type BoundCall = ObservedCall & { dialedCall: DialedCall | null };

/** iOS reports no number, so a number dialed in the app is bound to the first outgoing call after it. */
export async function listObservedCalls({
  callObserver,
  database,
}: AppDependencies): Promise<BoundCall[]> {
  const calls: BoundCall[] = [];
  for (const call of await callObserver.listCalls()) {
    const dialedCall =
      call.direction === 'out' && call.startedAt
        ? await findDialedCall(database, call.startedAt)
        : null;
    const isAlreadyBound = calls.some(
      earlierCall => earlierCall.dialedCall?.dialedAt === dialedCall?.dialedAt,
    );
    calls.push({ ...call, dialedCall: isAlreadyBound ? null : dialedCall });
  }
  return calls;
}
