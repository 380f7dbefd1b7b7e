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
      Math.max(...[...document.querySelectorAll('div')].map((element) => element.scrollHeight - element.clientHeight)),
    );
    await page.setViewportSize({
      ...viewport,
      height: Math.min(viewport.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT),
    });
  }
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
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
        ? expectNoAxeViolations(page)
        : saveScreenshot(page, `../screenshots/${screenshotVariant}/${name}.png`, options),
    );
  },
});

export { expect };
