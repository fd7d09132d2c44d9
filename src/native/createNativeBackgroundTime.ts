import type { BackgroundTime } from '../services/BackgroundTime';
import NativeBackgroundTime from './specs/NativeBackgroundTime';

export function createNativeBackgroundTime(): BackgroundTime {
  return {
    async runBeforeSuspension(work) {
      if (!NativeBackgroundTime) {
        return work();
      }
      const taskId = await NativeBackgroundTime.beginTask();
      try {
        await work();
      } finally {
        NativeBackgroundTime.endTask(taskId);
      }
    },
  };
}
