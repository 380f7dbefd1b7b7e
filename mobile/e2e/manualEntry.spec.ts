import { enterReading, getButton, getTextbox, getVisibleText, selectMenuItem } from './actions';
import { expect, test } from './fixtures';

test('copies two notebook entries in by hexagram number', async ({ page }) => {
  await page.goto('/manual');
  await page.getByRole('radio', { name: 'By number' }).click();
  await getTextbox(page, 'Hexagram number').fill('47');
  await page.getByRole('checkbox', { name: 'Line 2 is changing' }).click();
  await getTextbox(page, 'Question').fill('First entry?');
  await getButton(page, 'Save and add another').click();
  await expect(getVisibleText(page, '1 reading saved')).toBeVisible();

  await getTextbox(page, 'Hexagram number').fill('48');
  await getTextbox(page, 'Question').fill('Second entry?');
  await getButton(page, 'Save and add another').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /First entry/)).toContainText('47 Oppression → 45 Gathering Together');
  await expect(getButton(page, /Second entry/)).toContainText('48 The Well · unchanging');
});

test('corrects the question and a line of a manual reading', async ({ page }) => {
  await page.goto('/');
  await enterReading(page, { lines: '777777', question: 'Mistyped?' });

  await selectMenuItem(page, 'Edit reading');
  await getTextbox(page, 'Question').fill('Corrected?');
  await page.getByRole('radio', { name: 'Line 3: 9' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Corrected?' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '10 Treading' })).toBeVisible();
});
