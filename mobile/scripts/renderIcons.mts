// Draws the app icons and the splash images from the figure's geometry.
import { chromium } from '@playwright/test';
import { BRAND_LINES } from '@/domain/figureGeometry';
import { renderFigureSvg } from '@/domain/figureSvg';
import { darkColors, lightColors } from '@/theme/colors';
import { findChromium } from './findChromium';

const IMAGES = [
  { name: 'icon', size: 1024, markPercent: 56, colors: lightColors, background: lightColors.background },
  { name: 'icon-dark', size: 1024, markPercent: 56, colors: darkColors, background: darkColors.background },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-icon', size: 1024, markPercent: 38, colors: lightColors },
  { name: 'splash', size: 720, markPercent: 56, colors: lightColors },
  { name: 'splash-dark', size: 720, markPercent: 56, colors: darkColors },
  { name: 'notification-icon', size: 96, markPercent: 80, colors: { figure: 'white', accent: 'white' } },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, markPercent, colors, background = 'transparent' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${markPercent}% }
    </style>
    ${renderFigureSvg(BRAND_LINES, colors)}`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
