import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds text on the current screen. Screens beneath it stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export async function setPreviewOption(page: Page, name: string, value: string) {
  await page.evaluate((option) => sessionStorage.setItem(option.name, option.value), { name, value });
}

export async function openFromSidebar(page: Page, label: string) {
  await getButton(page, 'Menu').click();
  await page.getByRole('link', { name: label, exact: true }).click();
  await expect(page.getByText('I Ching journal', { exact: true })).not.toBeInViewport();
}

export async function selectMenuItem(page: Page, label: string) {
  await getButton(page, 'More').click();
  await page.getByRole('menuitem', { name: label }).click();
}

/** Chooses line values, written bottom first, in Manual entry. */
export async function chooseLines(page: Page, lines: string) {
  for (const [index, value] of [...lines].entries()) {
    await page.getByRole('radio', { name: `Line ${index + 1}: ${value}` }).click();
  }
}

/** Goes from the Diary through Manual entry, and ends on the new reading. `date` is yyyy-MM-dd. */
export async function enterReading(
  page: Page,
  { lines = '779878', question = 'How do I pace the move?', date = '' } = {},
) {
  await selectMenuItem(page, 'Manual entry');
  await chooseLines(page, lines);
  await getTextbox(page, 'Question').fill(question);
  if (date) await page.getByLabel('Date', { exact: true }).fill(date);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: question })).toBeVisible();
}

/** Goes from the Question screen to the Cast screen. */
export async function askQuestion(page: Page, question: string) {
  await getTextbox(page, 'Question').fill(question);
  await getButton(page, 'Continue').click();
}

/** Tosses `lineCount` times, and returns the values that the slots showed, bottom first. */
export async function tossLines(page: Page, lineCount = 6) {
  const values: number[] = [];
  for (let position = 1; position <= lineCount; position += 1) {
    // Observing in the page cannot miss the sixth line, which shows only briefly.
    const slotLabel = page.waitForFunction(
      (prefix) => document.querySelector(`[aria-label^="${prefix}"]`)?.ariaLabel?.match(/: (\d)/)?.[1],
      `Line ${position}:`,
    );
    await getButton(page, 'Toss').click();
    values.push(Number(await (await slotLabel).jsonValue()));
  }
  return values;
}
