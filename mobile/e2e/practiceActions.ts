import { expect, type Page } from '@playwright/test';
import { getButton } from './actions';

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

export function getLockSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Lock the journal' });
}

/** The preview's AppState follows the document's visibility. */
export async function leaveAndReturn(page: Page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

/** Starts and ends on Reminders. */
export async function enableReminder(page: Page, mode: 'Daily' | 'Weekly') {
  await getRadio(page, mode).click();
  await getButton(page, 'Allow').click();
  await expect(getRadio(page, mode)).toBeChecked();
}

/** Starts and ends on Settings. */
export async function enableLock(page: Page) {
  await getLockSwitch(page).click();
  await getButton(page, 'Verify').click();
  await expect(getLockSwitch(page)).toBeChecked();
}

/** Selects a casting method, and ends on the Question screen. */
export async function selectCastMethod(page: Page, methodLabel: string) {
  await page.goto('/cast-method');
  await getRadio(page, methodLabel).click();
  await expect(getRadio(page, methodLabel)).toBeChecked();
  await page.goto('/new');
}

/** Presses `buttonLabel` for each of the first `lineCount` lines, at most five, and waits for the line to show. */
export async function castLines(page: Page, buttonLabel: string, lineCount: number) {
  for (let position = 1; position <= lineCount; position += 1) {
    await getButton(page, buttonLabel).click();
    await expect(page.getByRole('heading', { name: `Line ${position + 1} of 6` })).toBeVisible();
  }
}
