import { getButton, getVisibleText, openFromSidebar } from './actions';
import { expect, test } from './fixtures';

test('a line in the library leads to the readings that had it, with their outcomes', async ({ page }) => {
  await page.goto('/?sample=1');
  await openFromSidebar(page, 'Hexagrams');

  await page.getByRole('searchbox', { name: 'Search the hexagrams' }).fill('jing');
  await getButton(page, /^Hexagram 48/).click();
  await getButton(page, /^Line 4 in your journal/).click();

  await expect(getVisibleText(page, 'Far fewer spoiled sheets.')).toBeVisible();
});

test('two trigrams lead to their hexagram', async ({ page }) => {
  await page.goto('/hexagrams');

  await page.getByRole('radio', { name: 'By trigrams' }).click();
  await page.getByRole('checkbox', { name: 'Upper trigram: Fire' }).click();
  await page.getByRole('checkbox', { name: 'Lower trigram: Wind' }).click();
  await getButton(page, /^Hexagram \d/).click();

  await expect(page.getByRole('heading', { name: '50 The Cauldron' })).toBeVisible();
});

test('Back retraces a path through a reading and its hexagram', async ({ page }) => {
  await page.goto('/?sample=1');
  await getButton(page, /studio lease this spring/).click();
  await getButton(page, /^Primary/).click();
  await getButton(page, /^In your journal/).click();
  await getButton(page, /studio lease this spring/).click();
  await getButton(page, /^Primary/).click();

  for (const expectedPath of [
    '/hexagram/5',
    '/reading/sample-1',
    '/hexagram/5/readings',
    '/hexagram/5',
    '/reading/sample-1',
  ]) {
    await expect(page).toHaveURL(expectedPath);
    await getButton(page, 'Back').click();
  }

  await expect(page.getByRole('heading', { name: 'Diary' })).toBeVisible();
});

test('Zhu Xi’s sentence links to a line that the reading does not show', async ({ page }) => {
  await page.goto('/reading/sample-7?sample=1');
  await expect(getVisibleText(page, 'puts the weight on the lower one, line 2 of 51 The Arousing.')).toBeVisible();

  await getButton(page, 'Read line 2 of 51 The Arousing').click();

  await expect(getVisibleText(page, /cowries/).first()).toBeInViewport();
});
