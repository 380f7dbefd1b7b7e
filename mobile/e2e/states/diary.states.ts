import { getButton, getVisibleText } from '../actions';
import { expect, test } from '../fixtures';

test('empty diary', async ({ page, captureState }) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();
  await captureState('diary-empty');

  await getButton(page, 'More').click();
  await captureState('diary-menu');
});

test('diary with readings', async ({ page, captureState }) => {
  await page.goto('/?sample=1');
  await expect(getVisibleText(page, 'Time to look back')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureState('diary');

  await page.getByRole('searchbox').hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await captureState('diary-scrolled');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(getVisibleText(page, 'No readings found')).toBeVisible();
  await captureState('diary-no-results');

  await page.getByRole('searchbox').fill('48.5');
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await expect(getButton(page, /canal series/)).toBeVisible();
  await captureState('diary-filtered', { isFullLength: true });
});

test('diary with the longest text', async ({ page, captureState }) => {
  await page.goto('/?sample=extremes');
  await expect(getButton(page, /My brother and I/)).toBeVisible();
  await captureState('diary-extremes');
});
