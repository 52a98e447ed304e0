import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import {
  type ColorSchemeSetting,
  DEFAULT_THEME_NAME,
  type ThemeName,
} from '@/core/family/appearance';
import { buildTheme, ThemeContext } from '@/ui/theme/theme';

interface AppThemeProps {
  themeName?: ThemeName;
  colorScheme?: ColorSchemeSetting;
  children: ReactNode;
}

/** Applies the theme to the app's components, the navigators and the system's own surfaces. */
export function AppTheme({
  themeName = DEFAULT_THEME_NAME,
  colorScheme = 'system',
  children,
}: AppThemeProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = colorScheme === 'system' ? systemScheme : colorScheme;
  const systemBarStyle = scheme === 'dark' ? 'light' : 'dark';
  const theme = useMemo(() => buildTheme(themeName, scheme), [themeName, scheme]);
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.page } };
  }, [theme]);

  useEffect(() => {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  }, [colorScheme]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
