import { getButton } from './actions';
import { expect, test } from './fixtures';

/** Matches the name of any reading's row. */
const READING_ROW = /→|unchanging/;

test.beforeEach(({ page }) => page.goto('/?sample=1'));

test('notation typed key by key finds the readings with that line', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('5.3');

  await expect(getButton(page, READING_ROW)).toHaveCount(2);
  await expect(getButton(page, /railway arch/)).toBeVisible();
});

test('a hexagram name combines with both filters', async ({ page }) => {
  await page.getByRole('searchbox').fill('需');

  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await page.getByRole('checkbox', { name: 'Awaiting an outcome' }).click();

  await expect(getButton(page, READING_ROW)).toHaveText([/studio lease this spring/]);
});
