import type { CallOutcome } from '@afterdial/contracts';

export const AUTO_LOG_DELAY_MINUTES = 10;
const MIN_ANSWERED_DURATION_SEC = 5;

/** A duration that was not measured implies no outcome. */
export function getDefaultOutcome(
  durationSec: number | null,
): CallOutcome | null {
  if (durationSec === null) {
    return null;
  }
  return durationSec < MIN_ANSWERED_DURATION_SEC ? 'No answer' : 'Connected';
}
