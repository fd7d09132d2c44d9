import { Linking } from 'react-native';
import type { Dialer } from '../services/Dialer';

export function createNativeDialer(): Dialer {
  return {
    async openDialer(dialString) {
      await Linking.openURL(`tel:${dialString.replace(/#/g, '%23')}`);
    },
  };
}
