import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  RADIUS,
  SPACING,
  type ToneName,
} from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: ToneName;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { tint, border } = useAppTheme().tones[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: tint, borderColor: border }]}
    >
      <AppText
        variant="badge"
        color={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
