import { getButton, getTextbox, getVisibleText, setPreviewOption } from '../actions';
import { expect, test } from '../fixtures';

for (const [name, url] of [
  ['reading-unchanging', '/reading/sample-2?sample=1'],
  ['reading-extremes', '/reading/sample-1?sample=extremes'],
]) {
  test(name, async ({ page, captureState }) => {
    await page.goto(url);
    await expect(getTextbox(page, 'Notes')).toBeVisible();
    await captureState(name, { isFullLength: true });
  });
}

test('reading with four changing lines', async ({ page, captureState }) => {
  await page.goto('/reading/sample-7?sample=1');
  await getButton(page, /^Read line 2/).scrollIntoViewIfNeeded();
  await captureState('reading-zhu-xi');

  await getButton(page, /^Read line 3/).click();
  await expect(getVisibleText(page, 'When this line changes')).toBeVisible();
  await captureState('hexagram-line-empty');
});

test('reading with related readings and a review date', async ({ page, captureState }) => {
  await page.goto('/reading/sample-1?sample=1');
  await expect(getButton(page, /^All earlier readings/)).toBeVisible();
  await captureState('reading', { isFullLength: true });

  await getButton(page, /^All earlier readings/).click();
  await expect(getVisibleText(page, 'Sharing a changing line')).toBeVisible();
  await captureState('earlier-readings');

  await getButton(page, 'Back').click();
  await getButton(page, /^Look back on/).click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureState('review-date', { isFullLength: true });

  await setPreviewOption(page, 'storage', 'full');
  await page.getByRole('radio', { name: 'In a week' }).click();
  await getVisibleText(page, 'Couldn’t save that date').scrollIntoViewIfNeeded();
  await captureState('review-date-save-failed');
});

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
