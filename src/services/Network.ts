import type { Unsubscribe } from '../types/Unsubscribe';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Reports changes only. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
