import { createHash } from 'node:crypto';
import type { Fault } from '../crm/installFaultInjector.ts';

/** Each entry is injected into 1% of the requests. */
const FAULTS: Fault[] = [
  'dropResponse',
  'dropResponse',
  'dropResponse',
  'dropRequest',
  'serverError',
  'htmlErrorPage',
  'rateLimit',
];

/** Returns a selector whose sequence of faults depends only on `seed`. */
export function createFaultSelector(
  seed: string,
  onFault: (fault: Fault) => void,
): () => Fault | undefined {
  let requestCount = 0;
  return () => {
    requestCount += 1;
    const hash = createHash('sha256')
      .update(`${seed}:${requestCount}`)
      .digest();
    const fault = FAULTS[hash.readUInt32BE() % 100];
    if (fault) {
      onFault(fault);
    }
    return fault;
  };
}
