import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences, useServices } from '../state/appContext';
import { createTheme } from './createTheme';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { logError } = useServices();
  const systemScheme = useColorScheme();
  const themeName = usePreferences(({ appearance, lightTheme, darkTheme }) => {
    const scheme = appearance === 'system' ? systemScheme : appearance;
    return scheme === 'dark' ? darkTheme : lightTheme;
  });
  const isColorBlind = usePreferences((preferences) => preferences.isColorBlind);
  // Each theme has its own `tw`, because React Compiler caches styles by the identity of `tw`.
  const theme = useMemo(() => createTheme(themeName, isColorBlind), [themeName, isColorBlind]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch(logError);
  }, [theme, logError]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colors.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
