import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { Network } from '../services/Network';

/** An unknown type counts as online, and the request then decides. `state.isConnected` is false for it. */
function isConnected(state: NetInfoState): boolean {
  return state.type !== NetInfoStateType.none;
}

export function createNativeNetwork(): Network {
  // By default the library polls a third party's server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` returns a cached state, which is outdated after the app was in the background.
    isOnline: async () => isConnected(await NetInfo.refresh()),
    subscribe(listener) {
      let wasOnline = true;
      return NetInfo.addEventListener(state => {
        if (isConnected(state) !== wasOnline) {
          wasOnline = isConnected(state);
          listener(wasOnline);
        }
      });
    },
  };
}
