import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { GUTTER_WIDTH, MAX_GRID_FONT_SCALE } from './gridMetrics';

export function GutterLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      textAlign="right"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { width: GUTTER_WIDTH, paddingRight: SPACING.sm },
});
