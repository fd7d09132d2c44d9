import { omit } from 'es-toolkit';
import type { StoreApi } from 'zustand';
import type { Clock } from '../../src/services/Clock';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type { WakeScheduler } from '../../src/services/WakeScheduler';
import type { HeadlessTask } from '../../src/usecases/app/createHeadlessTask';
import type { FakeNetwork } from './createFakeNetwork';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

interface FakeWake {
  dueAtMs: number;
  requiresNetwork: boolean;
  intervalMs?: number;
}

interface FakeWakeState {
  wakes: Record<string, FakeWake>;
}

export interface FakeWakeScheduler extends WakeScheduler {
  store: StoreApi<FakeWakeState>;
  /** Runs `task` once for each wake whose delay and network constraint are met, as WorkManager does. */
  runDueWakes(task: HeadlessTask): Promise<void>;
}

export function createFakeWakeScheduler(
  storage: FakeStorage,
  platform: DeviceServices['platform'],
  clock: Clock,
  network: FakeNetwork,
): FakeWakeScheduler {
  const store = createPersistedStore<FakeWakeState>(
    storage,
    `wakes:${platform}`,
    {
      wakes: {},
    },
  );
  const getNowMs = (): number => clock.getNow().getTime();

  function saveWake(name: string, wake: FakeWake): void {
    if (platform === 'android') {
      store.setState(({ wakes }) => ({ wakes: { ...wakes, [name]: wake } }));
    }
  }

  function savePeriodicWake(name: string, intervalMs: number): void {
    const dueAtMs = getNowMs() + intervalMs;
    saveWake(name, { dueAtMs, intervalMs, requiresNetwork: false });
  }

  function deleteWake(name: string): void {
    store.setState(({ wakes }) => ({ wakes: omit(wakes, [name]) }));
  }

  return {
    store,
    scheduleWake: async (name, { delayMs, requiresNetwork }) =>
      saveWake(name, { dueAtMs: getNowMs() + delayMs, requiresNetwork }),
    async schedulePeriodicWake(name, intervalMs) {
      if (!store.getState().wakes[name]) {
        savePeriodicWake(name, intervalMs);
      }
    },
    cancelWake: async name => deleteWake(name),
    async runDueWakes(task) {
      const { isOnline } = network.store.getState();
      const dueWakes = Object.entries(store.getState().wakes).filter(
        ([, { dueAtMs, requiresNetwork }]) =>
          dueAtMs <= getNowMs() && (isOnline || !requiresNetwork),
      );
      for (const [name, { intervalMs }] of dueWakes) {
        if (intervalMs) {
          savePeriodicWake(name, intervalMs);
        } else {
          deleteWake(name);
        }
      }
      await Promise.all(dueWakes.map(() => task({ hasCallEnded: false })));
    },
  };
}
