import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { applySystemTheme } from './systemTheme';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const choice = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme();
  const theme = (choice === 'system' ? systemScheme : choice) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => applySystemTheme(choice), [choice]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
