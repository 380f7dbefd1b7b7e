import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

/** The screen width, in points at the default text size, that side-by-side blocks need. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;
/** The narrowest common phone, in the same unit. */
const MIN_REGULAR_WIDTH = 360;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return use(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}

/** Whether the system text size is so large for this screen that side-by-side blocks must stack. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** Whether a row holds less text than on a common phone, because of a small screen or a larger text size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
