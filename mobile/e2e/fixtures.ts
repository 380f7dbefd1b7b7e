import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import type { PreviewOptions } from './options';

const MAX_SCREENSHOT_HEIGHT = 12_000;

interface CaptureOptions {
  /** Extends the viewport to show everything that scrolls. */
  isFullLength?: boolean;
}

async function saveScreenshot(page: Page, path: string, { isFullLength }: CaptureOptions) {
  const viewport = page.viewportSize()!;
  await page.evaluate(() => document.fonts.ready);
  if (isFullLength) {
    const hiddenHeight = await page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter((element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'))
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
    await page.setViewportSize({
      ...viewport,
      height: Math.min(viewport.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT),
    });
  }
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

async function expectNoAxeViolations(page: Page, stateName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions, `axe violations in ${stateName}`).toEqual([]);
}

export const test = baseTest.extend<
  PreviewOptions & { captureState(name: string, options?: CaptureOptions): Promise<void> }
>({
  fontScale: [1, { option: true }],
  screenshotVariant: [null, { option: true }],

  async page({ page, fontScale }, provideFixture) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((scale) => sessionStorage.setItem('fontScale', String(scale)), fontScale);
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },

  async captureState({ page, screenshotVariant }, provideFixture) {
    await provideFixture((name, options = {}) =>
      screenshotVariant === null
        ? expectNoAxeViolations(page, name)
        : saveScreenshot(page, `../screenshots/${screenshotVariant}/${name}.png`, options),
    );
  },
});

export { expect };
