import { Share } from 'react-native';
import type { ShareSheet } from '../services/ShareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
