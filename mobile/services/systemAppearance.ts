import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Preferences } from '@/domain/preferences';

export interface SystemAppearance {
  /** Makes the window and the native dialogs, menus, pickers and keyboard follow the app's theme. */
  applyTheme(theme: Preferences['theme'], backgroundColor: string): void;
}

export const nativeAppearance: SystemAppearance = {
  applyTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void setBackgroundColorAsync(backgroundColor);
  },
};
