import { chooseLines, getButton, getTextbox, getVisibleText } from '../actions';
import { expect, test } from '../fixtures';

test('manual entry', async ({ page, captureState }) => {
  await page.goto('/manual');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureState('manual-entry-empty');

  await chooseLines(page, '889877');
  await getTextbox(page, 'Question').fill('How do I pace the move?');
  await captureState('manual-entry', { isFullLength: true });

  await page.getByRole('radio', { name: 'By number' }).click();
  await captureState('manual-entry-by-number');

  await getButton(page, 'Save and add another').click();
  await expect(getVisibleText(page, '1 reading saved')).toBeVisible();
  await getTextbox(page, 'Hexagram number').fill('65');
  await captureState('manual-entry-next-invalid');
});

test('edit reading', async ({ page, captureState }) => {
  await page.goto('/reading/sample-1/edit?sample=1');
  await expect(getButton(page, 'Save')).toBeEnabled();
  await captureState('edit-reading');

  await page.getByLabel('Date', { exact: true }).fill('2099-01-01');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureState('edit-reading-future-date', { isFullLength: true });
});
