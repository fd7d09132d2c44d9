import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppNavigation } from './useAppNavigation';

/** Speaks `text` unless its screen is covered. On a phone, the "alert" role alone announces nothing. */
export function useAnnouncement(text: string): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [navigation, text]);
}
