import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  getContentColor,
  MAX_FONT_SIZE,
  TYPOGRAPHY,
  type ContentColor,
} from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ContentColor;
  textAlign?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  textAlign,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: getContentColor(theme, color), textAlign },
        style,
      ]}
    />
  );
}
