import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { getContentColor, type ContentColor } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconName } from '../../types/IconName';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control that holds it carries the accessibility label. */
export function Icon({
  name,
  size = 22,
  color = 'textSecondary',
}: IconProps): ReactNode {
  return (
    <Ionicons
      name={name}
      size={size}
      color={getContentColor(useAppTheme(), color)}
      aria-hidden
    />
  );
}
