import type { Unsubscribe } from '../types/Unsubscribe';

/** "inactive" is iOS only: the app is covered by a system dialog or by the call screen. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
