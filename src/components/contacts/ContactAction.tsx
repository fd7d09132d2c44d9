import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ContactActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

/** One tile in the row of actions at the bottom of a contact's page. */
export function ContactAction({
  icon,
  label,
  onPress,
  isPrimary,
  isDisabled,
}: ContactActionProps): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.tile, isPrimary && styles.primaryTile]}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        textAlign="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: tones.primary.tint,
  },
  primaryTile: { backgroundColor: tones.primary.accent },
  label: { minWidth: SIZE.touchTarget },
}));
