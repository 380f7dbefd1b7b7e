import type { SystemAppearance } from '@/services/systemAppearance';
import { darkColors } from '@/theme';

export const previewAppearance: SystemAppearance = {
  applyTheme(_theme, backgroundColor) {
    document.body.style.backgroundColor = backgroundColor;
    document.body.style.colorScheme = backgroundColor === darkColors.background ? 'dark' : 'light';
  },
};
