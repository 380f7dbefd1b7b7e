import { use } from 'react';
import { ColorSchemeContext, type ColorScheme } from './ThemeContext';

/** Tints of the accent over `card`, weakest first. `text` has a contrast of at least 4.5:1 on each. */
export const heatmapColors: Record<ColorScheme, string[]> = {
  light: ['#F8EAE3', '#F0D5CB', '#E6BBAE', '#DA9D8D'],
  dark: ['#392C28', '#503831', '#69443A', '#865243'],
};

export function useHeatmapColors(): string[] {
  return heatmapColors[use(ColorSchemeContext)];
}
