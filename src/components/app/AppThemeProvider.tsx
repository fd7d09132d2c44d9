import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { buildPaperTheme } from '../../theme/libraryThemes';
import { DARK_THEME, LIGHT_THEME } from '../../theme/tokens';
import { AppThemeContext } from '../../theme/useAppTheme';

export function AppThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
