import type { CallObserver } from '../services/CallObserver';
import { convertCallSnapshot } from './convertCallSnapshot';
import NativeCallObserver from './specs/NativeCallObserver';

export function createNativeCallObserver(): CallObserver {
  return {
    listCalls: async () =>
      NativeCallObserver
        ? convertCallSnapshot(await NativeCallObserver.getSnapshot())
        : [],
    deleteCall: async id => NativeCallObserver?.deleteEvents(id),
    subscribe(listener) {
      const subscription = NativeCallObserver?.onCallChanged(listener);
      return () => subscription?.remove();
    },
  };
}
