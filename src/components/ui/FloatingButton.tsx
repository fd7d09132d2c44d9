import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The space that a list leaves under its last row, so that the button covers nothing. */
export const FLOATING_BUTTON_INSET = SIZE.floatingButton + 2 * SPACING.lg;

export function FloatingButton({
  accessibilityLabel,
  onPress,
}: {
  accessibilityLabel: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: tones.primary.accent,
    boxShadow: SHADOW.raised,
  },
}));
