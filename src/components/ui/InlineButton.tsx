import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface InlineButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** A small tinted button inside a card or a row. */
export function InlineButton({
  label,
  onPress,
  icon,
  isDisabled,
  accessibilityLabel = label,
}: InlineButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={(SIZE.touchTarget - SIZE.inlineButton) / 2}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={16} color="primary" />}
      <AppText variant="detailStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  button: {
    flexShrink: 1,
    minHeight: SIZE.inlineButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: tones.primary.tint,
  },
  label: { flexShrink: 1 },
}));
