import type { Page } from '@playwright/test';
import { createEmail, expect, openConnectedApp, signIn, test, waitUntilSynced } from './account';
import { enterReading, getButton, getTextbox, getVisibleText, openFromSidebar } from './actions';
import { downloadText } from './fileActions';

const QUESTION = 'How do I pace the move?';

function getReadingRows(page: Page) {
  return getButton(page, /\?/);
}

/** Enters a reading for each of `questions` on a fresh install, signs in, and ends on the Diary. */
async function setUpDevice(page: Page, email: string, questions: string[] = []) {
  await openConnectedApp(page);
  for (const question of questions) {
    await enterReading(page, { question });
    await getButton(page, 'Back').click();
  }
  await signIn(page, email);
  await openFromSidebar(page, 'Diary');
}

async function openSharedReading(page: Page, secondPage: Page) {
  const email = createEmail();
  await setUpDevice(page, email, [QUESTION]);
  await setUpDevice(secondPage, email);
  await getReadingRows(page).click();
  await getReadingRows(secondPage).click();
}

test(
  'two-device sync: the second device shows the same three readings',
  { tag: '@acceptance' },
  async ({ page, secondPage }) => {
    const email = createEmail();
    await setUpDevice(page, email, ['What is ending?', 'What is beginning?', 'What stays?']);

    await setUpDevice(secondPage, email);

    await expect(getReadingRows(secondPage)).toContainText(['What stays?', 'What is beginning?', 'What is ending?']);
  },
);

test('a note typed on one device appears on the other with no tap', async ({ page, secondPage }) => {
  await openSharedReading(page, secondPage);

  await getTextbox(page, 'Notes').fill('One box a day.');

  await expect(getTextbox(secondPage, 'Notes')).toHaveValue('One box a day.');
});

test('notes typed on two devices, one of them offline, are both kept on both', async ({ page, secondPage }) => {
  await openSharedReading(page, secondPage);
  await page.context().setOffline(true);
  await getTextbox(page, 'Notes').fill('One box a day.');
  await getTextbox(secondPage, 'Notes').fill('Book the van.');

  await page.context().setOffline(false);

  const expectedNotes = 'Book the van.\n\nAlso written on another device\nOne box a day.';
  await expect(getTextbox(page, 'Notes')).toHaveValue(expectedNotes);
  await expect(getTextbox(secondPage, 'Notes')).toHaveValue(expectedNotes);
});

test('the sign-in survives a restart', async ({ page }) => {
  await setUpDevice(page, createEmail());

  await page.goto('/account');

  await expect(getButton(page, 'Sync now')).toBeVisible();
  await waitUntilSynced(page);
});

test('a journal cleared at sign-out returns at the next sign-in', async ({ page }) => {
  const email = createEmail();
  await setUpDevice(page, email, [QUESTION]);
  await openFromSidebar(page, 'Account');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Clear journal').click();
  await openFromSidebar(page, 'Diary');
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();

  await signIn(page, email);
  await openFromSidebar(page, 'Diary');

  await expect(getReadingRows(page)).toContainText([QUESTION]);
});

test('the cloud copy is a backup of the synced readings', async ({ page }) => {
  await setUpDevice(page, createEmail(), [QUESTION]);
  await openFromSidebar(page, 'Account');
  await getButton(page, 'Delete account').click();

  const backupText = await downloadText(page, () => getButton(page, 'Download cloud copy').click());

  expect(JSON.parse(backupText)).toMatchObject({ format: 'sixfold-backup', readings: [{ question: QUESTION }] });
});
