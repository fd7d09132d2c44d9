import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, type ContentColor } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ContentColor;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  isOutlined = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} size={isOutlined ? 20 : 24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
}));
