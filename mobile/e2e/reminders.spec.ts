import { getButton, getTextbox, getVisibleText, openFromSidebar } from './actions';
import { expect, test } from './fixtures';
import { enableReminder, getRadio, leaveAndReturn } from './practiceActions';

test(
  'reminder permission refused: the setting stays off, with a link to system settings',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto('/');
    await openFromSidebar(page, 'Reminders');

    // The default time is 08:00.
    await getRadio(page, 'Daily').click();
    await getButton(page, 'Don’t allow').click();

    await expect(page.getByRole('alert')).toContainText('Sixfold needs your permission to remind you.');
    await expect(getRadio(page, 'Off')).toBeChecked();
    await getButton(page, 'Open settings').click();
    await expect(page.getByRole('heading', { name: 'Notification settings' })).toBeVisible();
  },
);

test('a weekly reminder set from Settings survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, /^Reminders/).click();
  await enableReminder(page, 'Weekly');
  await getRadio(page, 'Wednesday').click();
  await page.getByLabel('Time', { exact: true }).fill('21:30');
  await expect(getVisibleText(page, /, 21:30$/)).toBeVisible();

  await page.goto('/settings');

  await expect(getButton(page, /^Reminders/)).toContainText('Wednesdays, 21:30');
});

test('a revoked permission shows Off with the explanation', async ({ page }) => {
  await page.goto('/reminders');
  await enableReminder(page, 'Daily');

  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await leaveAndReturn(page);

  await expect(getRadio(page, 'Off')).toBeChecked();
  await expect(page.getByRole('alert')).toContainText('Notifications are turned off');
});

test('pressing a due reminder opens New reading', async ({ page }) => {
  await page.clock.install({ time: '2027-01-09T07:00+01:00' });
  await page.goto('/reminders');
  await enableReminder(page, 'Daily');

  await page.clock.fastForward('01:00:00');
  await getButton(page, 'Open').click();

  await expect(getTextbox(page, 'Question')).toBeVisible();
});

test('a reminder that starts the app opens New reading', async ({ page }) => {
  await page.goto('/?reminder=pressed');

  await expect(getTextbox(page, 'Question')).toBeVisible();
});
