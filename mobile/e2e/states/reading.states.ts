import { getButton, getTextbox, getVisibleText, setPreviewOption } from '../actions';
import { expect, test } from '../fixtures';

for (const [name, url] of [
  ['reading', '/reading/sample-1?sample=1'],
  ['reading-unchanging', '/reading/sample-2?sample=1'],
  ['reading-extremes', '/reading/sample-1?sample=extremes'],
]) {
  test(name, async ({ page, captureState }) => {
    await page.goto(url);
    await expect(getTextbox(page, 'Notes')).toBeVisible();
    await captureState(name, { isFullLength: true });
  });
}

test('reading whose note cannot be saved', async ({ page, captureState }) => {
  await page.goto('/reading/sample-2?sample=1');
  await getButton(page, 'Write').click();
  await setPreviewOption(page, 'storage', 'full');
  await getTextbox(page, 'Notes').fill('The well is the morning hour before anyone else is up.');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState('reading-save-failed');
});

test('missing reading', async ({ page, captureState }) => {
  await page.goto('/reading/unknown');
  await expect(getVisibleText(page, 'This reading isn’t here')).toBeVisible();
  await captureState('reading-missing');
});
