import { enterReading, getButton, getVisibleText, openFromSidebar, setPreviewOption } from '../actions';
import { expect, test } from '../fixtures';

/** The preview inserts 10,000 readings before it shows the `large` sample. */
const SEED_TIMEOUT_MS = 60_000;

test('statistics below three readings', async ({ page, captureState }) => {
  await page.goto('/statistics');
  await expect(getVisibleText(page, 'Log a few readings to see patterns')).toBeVisible();
  await captureState('statistics-empty', { isFullLength: true });

  await openFromSidebar(page, 'Diary');
  await enterReading(page, { date: '2024-12-22' });
  await getButton(page, 'Back').click();
  await openFromSidebar(page, 'Statistics');
  await expect(page.getByRole('group', { name: 'Total readings: 1' })).toBeVisible();
  await captureState('statistics-one-reading', { isFullLength: true });
});

test('statistics of an unreadable journal', async ({ page, captureState }) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();
  await setPreviewOption(page, 'storage', 'unreadable');
  await openFromSidebar(page, 'Statistics');
  await expect(getVisibleText(page, 'Couldn’t read your journal')).toBeVisible();
  await captureState('statistics-failed');
});

for (const [name, sampleName] of [
  ['statistics', '1'],
  ['statistics-three-readings', 'extremes'],
  ['statistics-large', 'large'],
]) {
  test(name, async ({ page, captureState }) => {
    await page.goto(`/statistics?sample=${sampleName}`);
    await expect(page.getByRole('heading', { name: 'Readings by month' })).toBeVisible({ timeout: SEED_TIMEOUT_MS });
    await captureState(name, { isFullLength: true });
  });
}

test('statistics of an earlier year', async ({ page, captureState }) => {
  await page.goto('/statistics?sample=1');
  await getButton(page, 'Earlier: A year of practice').click();
  await expect(getVisibleText(page, 'Your first year')).toBeVisible();
  await captureState('statistics-earlier-year');

  await page.getByRole('img', { name: /have an outcome note/ }).scrollIntoViewIfNeeded();
  await captureState('statistics-outcomes');
});
