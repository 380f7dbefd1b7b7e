import { getButton, getVisibleText } from '../actions';
import { expect, test } from '../fixtures';

test('settings and sidebar', async ({ page, captureState }) => {
  await page.goto('/settings?sample=1');
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await captureState('settings', { isFullLength: true });

  await getButton(page, 'Menu').click();
  await page.getByRole('link', { name: 'Diary' }).hover();
  await captureState('sidebar');
});

for (const [name, url, title] of [
  ['startup-newer-database', '/?storage=newer', 'Sixfold needs an update'],
  ['startup-failed', '/?storage=full', 'Couldn’t open your journal'],
  ['not-found', '/unknown', 'Nothing here'],
]) {
  test(name, async ({ page, captureState }) => {
    await page.goto(url);
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureState(name);
  });
}
