import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the id of a UIKit background task. */
  beginTask(): Promise<number>;
  /** Does nothing when the task has already expired. */
  endTask(taskId: number): void;
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('BackgroundTime');
