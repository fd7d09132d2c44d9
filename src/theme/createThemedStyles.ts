import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import type { AppTheme } from './tokens';
import { useAppTheme } from './useAppTheme';

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: AppTheme) => Styles): () => Styles {
  const getStyles = memoize((theme: AppTheme) =>
    StyleSheet.create(buildStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
