import type { Unsubscribe } from '../types/Unsubscribe';

export interface ObservedCall {
  id: string;
  direction: 'in' | 'out';
  /** When the app first saw the call. Null when it saw no change as it happened. */
  startedAt: Date | null;
  hasEnded: boolean;
  /** Null unless the app was running both when the call connected and when it ended. */
  durationSec: number | null;
}

/** The calls that iOS reports. They have no number. On Android there are none. */
export interface CallObserver {
  /** Oldest first. A call stays listed, also after a restart, until it is deleted. */
  listCalls(): Promise<ObservedCall[]>;
  deleteCall(id: string): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}
