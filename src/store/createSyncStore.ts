import { createStore, type StoreApi } from 'zustand';

export interface SyncProgress {
  isOnline: boolean;
  /** Why the last exchange with the server failed. */
  failure: 'unreachable' | 'error' | null;
  runningSyncCount: number;
  lastSyncStartedAt: Date;
  /** The start of the last sync that asked for a pull from the CRM. */
  lastCycleStartedAt: Date;
  isCrmPullRequested: boolean;
  isPollScheduled: boolean;
}

export type SyncStore = StoreApi<SyncProgress>;

export function createSyncStore(): SyncStore {
  return createStore<SyncProgress>(() => ({
    isOnline: true,
    failure: null,
    runningSyncCount: 0,
    lastSyncStartedAt: new Date(0),
    lastCycleStartedAt: new Date(0),
    isCrmPullRequested: false,
    isPollScheduled: false,
  }));
}
