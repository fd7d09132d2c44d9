import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  scheduleWake(
    name: string,
    delayMs: number,
    requiresNetwork: boolean,
  ): Promise<void>;
  schedulePeriodicWake(name: string, intervalMs: number): Promise<void>;
  cancelWake(name: string): Promise<void>;
}

/** Android only: null on iOS. */
export default TurboModuleRegistry.get<Spec>('WakeScheduler');
