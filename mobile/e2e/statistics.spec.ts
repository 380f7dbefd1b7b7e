import type { Page } from '@playwright/test';
import { enterReading, getButton, openFromSidebar } from './actions';
import { expect, test } from './fixtures';

function getHeadline(page: Page, label: string) {
  return page.getByRole('group', { name: label });
}

test(
  'streak and pause statistics: days 1, 2, 3, 6 and 7 give a total of 5, a streak of 3 and a pause of 3',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto('/');
    for (const day of [1, 2, 3, 6, 7]) {
      await enterReading(page, { question: `What does day ${day} ask of me?`, date: `2024-06-0${day}` });
      await getButton(page, 'Back').click();
    }

    await openFromSidebar(page, 'Statistics');

    await expect(getHeadline(page, 'Total readings')).toHaveAccessibleName('Total readings: 5');
    await expect(getHeadline(page, 'Best streak')).toHaveAccessibleName('Best streak: 3 days');
    await expect(getHeadline(page, 'Longest pause')).toHaveAccessibleName('Longest pause: 3 days');
  },
);

test('deletion: the reading leaves the Diary and the total drops by one', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');
  for (const question of ['What should I keep?', 'What should I let go?']) {
    await enterReading(page, { question });
    await getButton(page, 'Back').click();
  }
  await openFromSidebar(page, 'Statistics');
  await expect(getHeadline(page, 'Total readings')).toHaveAccessibleName('Total readings: 2');
  await openFromSidebar(page, 'Diary');

  await getButton(page, /What should I let go/).click();
  await getButton(page, 'Delete reading').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /What should I keep/)).toBeVisible();
  await expect(getButton(page, /What should I let go/)).toBeHidden();
  await openFromSidebar(page, 'Statistics');
  await expect(getHeadline(page, 'Total readings')).toHaveAccessibleName('Total readings: 1');
});

test('readings entered across the start of summer time in Berlin keep their calendar days', async ({ page }) => {
  await page.goto('/');
  for (const date of ['2017-03-26', '2017-03-27']) {
    await enterReading(page, { date });
    await getButton(page, 'Back').click();
  }

  await openFromSidebar(page, 'Statistics');

  await expect(getHeadline(page, 'Best streak')).toHaveAccessibleName('Best streak: 2 days');
});
