import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../services/Network';

/** An unknown state counts as online, and the request itself then decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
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
