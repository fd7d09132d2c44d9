import { AppState } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../services/AppLifecycle';

function convertState(state: string | null | undefined): LifecycleState {
  return state === 'active' || state === 'inactive' ? state : 'background';
}

export function createNativeLifecycle(): AppLifecycle {
  return {
    getState: () => convertState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(convertState(state)),
      );
      return () => subscription.remove();
    },
  };
}
