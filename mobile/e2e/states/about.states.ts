import { expect, test } from '../fixtures';

for (const [name, title] of [
  ['about', 'About the text'],
  ['help', 'If you need help now'],
]) {
  test(name, async ({ page, captureState }) => {
    await page.goto(`/${name}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureState(name, { isFullLength: true });
  });
}
