import { enterReading, getButton, getTextbox, getVisibleText } from './actions';
import { expect, test } from './fixtures';

test('a reading comes up on its review date, until it has an outcome', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-09T09:00:00Z');
  await page.goto('/');
  await enterReading(page);
  await getButton(page, /^Look back on/).click();
  await page.getByRole('radio', { name: 'In a week' }).click();
  await expect(page.getByRole('radio', { name: 'In a week' })).toBeChecked();

  await page.clock.setSystemTime('2027-01-16T09:00:00Z');
  await page.goto('/');
  await getButton(page, /How did it unfold/).click();
  await getTextbox(page, 'How it unfolded').fill('It took a week.');
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Outcome/)).toBeVisible();
  await expect(getVisibleText(page, 'Time to look back')).toBeHidden();
});

test('dismissing a due reading clears its date', async ({ page }) => {
  await page.goto('/?sample=1');
  const dismissButton = getButton(page, /^Dismiss.*publisher who wrote/);

  await dismissButton.click();

  await expect(dismissButton).toBeHidden();
  await page.goto('/reading/sample-96');
  await expect(getButton(page, /^Look back on/)).toContainText('No date');
});

test('a follow-up and its parent link to each other', async ({ page }) => {
  await page.goto('/?sample=1');
  await page.getByRole('searchbox').fill('search for a workshop found nothing');
  await getButton(page, /search for a workshop/).click();

  await getButton(page, /railway arch/).click();
  await expect(page.getByRole('heading', { name: /railway arch/ })).toBeVisible();
  await getButton(page, /search for a workshop/).click();

  await expect(page.getByRole('heading', { name: /search for a workshop/ })).toBeVisible();
});

test('a reading shows what happened the last time that its line changed', async ({ page }) => {
  await page.goto('/reading/sample-1?sample=1');

  await expect(getButton(page, /Line 3 changed here too/)).toContainText('He let it to someone else');
});
