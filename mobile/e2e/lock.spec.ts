import { askQuestion, getButton, getTextbox, openFromSidebar, tossLines } from './actions';
import { expect, test } from './fixtures';
import { enableLock, getLockSwitch, leaveAndReturn } from './practiceActions';

test.beforeEach(async ({ page }) => {
  await page.goto('/settings');
  await enableLock(page);
});

test('a cast in progress survives locking and unlocking', async ({ page }) => {
  await openFromSidebar(page, 'New reading');
  await askQuestion(page, 'Should I tell her?');
  await tossLines(page, 1);

  await leaveAndReturn(page);
  await expect(getButton(page, 'Toss')).toBeHidden();
  await getButton(page, 'Verify').click();

  await expect(page.getByRole('heading', { name: 'Line 2 of 6' })).toBeVisible();
});

test('only Unlock is reachable while the journal is locked', async ({ page }) => {
  await leaveAndReturn(page);
  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('button')).toHaveAccessibleName('Unlock');
  for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Escape']) {
    await page.keyboard.press(key);
    await expect(page.getByLabel('Journal lock').and(page.locator(':focus-within'))).toBeVisible();
  }
});

test('a reminder that starts the app does not bypass the lock', async ({ page }) => {
  await page.goto('/?reminder=pressed');
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('New reading')).toHaveCount(0);

  await getButton(page, 'Unlock').click();
  await getButton(page, 'Verify').click();

  await expect(getTextbox(page, 'Question')).toBeVisible();
});

test('the lock stays on when authentication to turn it off is cancelled', async ({ page }) => {
  await getLockSwitch(page).click();
  await getButton(page, 'Cancel').click();

  await page.reload();

  await expect(page.getByText('Your journal is locked')).toBeVisible();
});

test('the journal opens when the phone no longer has a passcode', async ({ page }) => {
  await page.goto('/?passcode=none');

  await expect(page.getByRole('heading', { name: 'No readings yet' })).toBeVisible();
});
