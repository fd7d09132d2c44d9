import { createContext, useContext } from 'react';
import { LIGHT_THEME, type AppTheme } from './tokens';

export const AppThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
