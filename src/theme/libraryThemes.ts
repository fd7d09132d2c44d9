import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { FONTS, type AppTheme } from './tokens';

export function buildPaperTheme({ isDark, colors, tones }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surfaceRaised } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: tones.primary.accent,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.text,
      secondary: tones.primary.accent,
      secondaryContainer: tones.primary.tint,
      onSecondaryContainer: tones.primary.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textMuted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.background,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: tones.error.text,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surfaceRaised,
        level2: surfaceRaised,
        level3: surfaceRaised,
        level4: surfaceRaised,
        level5: surfaceRaised,
      },
    },
  };
}

export function buildNavigationTheme({
  isDark,
  colors,
  tones,
}: AppTheme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: tones.primary.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: tones.error.accent,
    },
    // Each font file has one weight, so another `fontWeight` would make Android synthesize bold.
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: '400' },
      medium: { fontFamily: FONTS.medium, fontWeight: '400' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: '400' },
      heavy: { fontFamily: FONTS.bold, fontWeight: '400' },
    },
  };
}
