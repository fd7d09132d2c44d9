import { subSeconds } from 'date-fns';
import {
  findLastDialedCall,
  type DialedCall,
} from '../../repositories/dialedCallRepository';
import type { ObservedCall } from '../../services/CallObserver';
import type { AppDependencies } from '../AppDependencies';

/** How long the user can take over iOS's dial confirmation. */
const CONFIRMATION_TIMEOUT_SEC = 60;

type BoundCall = ObservedCall & { dialedCall: DialedCall | null };

/** iOS reports no number, so a number dialled in the app is bound to the first outgoing call after it. */
export async function listObservedCalls({
  callObserver,
  database,
}: AppDependencies): Promise<BoundCall[]> {
  const calls: BoundCall[] = [];
  for (const call of await callObserver.listCalls()) {
    const dialedCall =
      call.direction === 'out' && call.startedAt
        ? await findLastDialedCall(
            database,
            subSeconds(call.startedAt, CONFIRMATION_TIMEOUT_SEC),
            call.startedAt,
          )
        : null;
    const isAlreadyBound = calls.some(
      earlierCall => earlierCall.dialedCall?.dialedAt === dialedCall?.dialedAt,
    );
    calls.push({ ...call, dialedCall: isAlreadyBound ? null : dialedCall });
  }
  return calls;
}
