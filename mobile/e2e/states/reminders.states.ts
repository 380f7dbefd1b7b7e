import { getButton, getVisibleText, setPreviewOption } from '../actions';
import { expect, test } from '../fixtures';
import { getRadio } from '../practiceActions';

test('reminders', async ({ page, captureState }) => {
  await page.goto('/reminders');
  await expect(getRadio(page, 'Off')).toBeChecked();
  await captureState('reminders-off', { isFullLength: true });

  await getRadio(page, 'Daily').click();
  await getButton(page, 'Don’t allow').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('reminders-refused', { isFullLength: true });

  await getButton(page, 'Open settings').click();
  await getButton(page, 'Allow').click();
  await getRadio(page, 'Daily').click();
  await expect(getVisibleText(page, 'Next reminder')).toBeVisible();
  await captureState('reminders-daily', { isFullLength: true });

  await getRadio(page, 'Weekly').click();
  await expect(getRadio(page, 'Sunday')).toBeChecked();
  await captureState('reminders-weekly', { isFullLength: true });

  await setPreviewOption(page, 'reminder', 'failing');
  await getRadio(page, 'Wednesday').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('reminders-failed', { isFullLength: true });
});
