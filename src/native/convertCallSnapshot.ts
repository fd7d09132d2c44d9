import { uniqBy } from 'es-toolkit';
import type { ObservedCall } from '../services/CallObserver';
import type { CallEvent, CallSnapshot } from './specs/NativeCallObserver';

function measureDurationSec(events: CallEvent[]): number | null {
  const endEvent = events.find(event => event.hasEnded);
  const connectEvent = events.find(event => event.hasConnected);
  if (!endEvent || endEvent.isDelayed) {
    return null;
  }
  if (!connectEvent) {
    return 0;
  }
  // A call's first and last events can say that it has connected, but not when.
  const isConnectTimeKnown =
    !connectEvent.isDelayed &&
    connectEvent !== events[0] &&
    connectEvent !== endEvent;
  const durationMs = endEvent.observedAtMs - connectEvent.observedAtMs;
  return isConnectTimeKnown && durationMs >= 0
    ? Math.round(durationMs / 1000)
    : null;
}

export function convertCallSnapshot({
  events,
  activeCallIds,
}: CallSnapshot): ObservedCall[] {
  return uniqBy(events, event => event.callId).map(
    ({ callId, isOutgoing, observedAtMs }) => {
      const callEvents = events.filter(event => event.callId === callId);
      return {
        id: callId,
        direction: isOutgoing ? 'out' : 'in',
        startedAt: callEvents.every(event => event.isDelayed)
          ? null
          : new Date(observedAtMs),
        // A call that outlived the process has no end event.
        hasEnded: !activeCallIds.includes(callId),
        durationSec: measureDurationSec(callEvents),
      };
    },
  );
}
