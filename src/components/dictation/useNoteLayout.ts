import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { DictationLayout } from './DictationField';

/** The title bar, contact, labels, recording meter, large talk button and footer together. */
const CONTROLS_HEIGHT = 556;
const MIN_TEXT_HEIGHT = 90;
const MAX_TEXT_HEIGHT = 222;
const INLINE_TEXT_HEIGHT = 178;

/** Sizes the text field of Dictate note so that its talk button is in view without scrolling. */
export function useNoteLayout(): DictationLayout {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const textHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  return hasLargeText || textHeight < MIN_TEXT_HEIGHT
    ? { layout: 'inline', minHeight: INLINE_TEXT_HEIGHT }
    : { layout: 'large', minHeight: Math.min(textHeight, MAX_TEXT_HEIGHT) };
}
