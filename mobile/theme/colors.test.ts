import { hex as getContrastRatio } from 'wcag-contrast';
import { darkColors, lightColors } from './colors';

function listPairs(foregrounds, backgrounds, minimumRatio) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background, minimumRatio]));
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each([
    ...listPairs(['text', 'secondaryText', 'accent'], ['background', 'card', 'fill', 'accentFill'], 4.5),
    ...listPairs(['onPrimary'], ['primary', 'accent'], 4.5),
    ...listPairs(['outline', 'chart', 'figure'], ['background', 'card'], 3),
  ])('%s on %s has a contrast of at least %s', (foreground, background, minimumRatio) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(minimumRatio);
  });
});
