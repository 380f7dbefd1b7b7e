import { hex as getContrastRatio } from 'wcag-contrast';
import { darkColors, lightColors } from './colors';
import { heatmapColors } from './heatmapColors';

test.each([
  ...heatmapColors.light.map((tint) => [lightColors.text, tint]),
  ...heatmapColors.dark.map((tint) => [darkColors.text, tint]),
])('text %s on tint %s has a contrast of at least 4.5', (textColor, tint) => {
  expect(getContrastRatio(textColor, tint)).toBeGreaterThanOrEqual(4.5);
});
