import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/state/preferences';
import { useServices } from '@/state/services';
import { ColorSchemeContext, darkColors, lightColors } from '@/theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...lightColors } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...darkColors } },
};

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemAppearance } = useServices();
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const navigationTheme = NAVIGATION_THEMES[colorScheme];

  useEffect(() => {
    systemAppearance.applyTheme(theme, navigationTheme.colors.background);
  }, [systemAppearance, theme, navigationTheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
