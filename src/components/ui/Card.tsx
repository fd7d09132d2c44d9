import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SHADOW, SPACING, type ToneName } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface CardProps {
  children: ReactNode;
  /** Adds a status bar on the left. */
  tone?: ToneName;
  isSelected?: boolean;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone,
  isSelected,
  isPadded,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        isSelected && styles.selected,
        style,
      ]}
    >
      {children}
      {tone && (
        <View
          style={[styles.statusBar, { backgroundColor: tones[tone].accent }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  selected: {
    borderColor: tones.primary.accent,
    boxShadow: `0 0 0 1px ${tones.primary.accent}`,
  },
  statusBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: SPACING.xs,
  },
}));
