import { getButton, getVisibleText } from '../actions';
import { expect, test } from '../fixtures';

test('hexagram library', async ({ page, captureState }) => {
  await page.goto('/hexagrams');
  await expect(getButton(page, /^Hexagram 1,/)).toBeVisible();
  await captureState('hexagrams');

  await page.getByRole('radio', { name: 'By trigrams' }).click();
  await page.getByRole('checkbox', { name: 'Upper trigram: Thunder' }).click();
  await captureState('hexagrams-by-trigrams', { isFullLength: true });

  await page.getByRole('searchbox').fill('65');
  await expect(getVisibleText(page, 'No hexagram found')).toBeVisible();
  await captureState('hexagrams-no-results');

  await page.getByRole('searchbox').fill('xiao guo');
  await getButton(page, /^Hexagram 62/).click();
  await expect(getVisibleText(page, /^Not yet$/)).toBeVisible();
  await captureState('hexagram-longest-name');

  await getButton(page, /Nuclear/).scrollIntoViewIfNeeded();
  await captureState('hexagram-relations');
});

test('hexagram with readings', async ({ page, captureState }) => {
  await page.goto('/hexagram/48?sample=1');
  await expect(getButton(page, /^In your journal/)).toBeVisible();
  await captureState('hexagram', { isFullLength: true });

  await getButton(page, /^In your journal/).click();
  await expect(getButton(page, /What keeps me going/)).toBeVisible();
  await captureState('hexagram-readings');

  await getButton(page, 'Back').click();
  await getButton(page, /^Line 5 in your journal/).click();
  await expect(getButton(page, 'Read the whole hexagram')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureState('hexagram-line', { isFullLength: true });
});
