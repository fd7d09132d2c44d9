import { Linking, Platform } from 'react-native';
import type { Dialer } from '../services/Dialer';

export function createNativeDialer(): Dialer {
  return {
    async openDialer(dialString) {
      const url = `tel:${dialString.replace(/#/g, '%23')}`;
      try {
        await Linking.openURL(url);
        return true;
      } catch (error) {
        // iOS also reports a failure when the user cancels its confirmation.
        if (Platform.OS === 'ios' && (await Linking.canOpenURL(url))) {
          return false;
        }
        throw error;
      }
    },
  };
}
