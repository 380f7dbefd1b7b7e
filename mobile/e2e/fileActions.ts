import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { getButton, getTextbox, getVisibleText } from './actions';

/** Runs `startDownload`, and returns the text of the file that it shares. */
export async function downloadText(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path(), 'utf8');
}

/** Starts and ends on Settings. */
export function exportBackup(page: Page) {
  return downloadText(page, () => getButton(page, /^Export database/).click());
}

/** Picks a file on the Import screen. */
export async function pickBackup(page: Page, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Choose (a|another) file$/).click(),
  ]);
  await chooser.setFiles({ name: 'sixfold-backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Goes from Settings through a merge, and ends on the Diary. */
export async function mergeBackup(page: Page, text: string) {
  await getButton(page, /^Import database/).click();
  await pickBackup(page, text);
  await getButton(page, 'Merge into my journal').click();
  await getButton(page, 'Open the Diary').click();
}

/** Goes from Settings through Delete all data, and ends on the empty Diary. */
export async function deleteAllData(page: Page) {
  await getButton(page, 'Delete all data').click();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, /^Delete (everything|on every device)$/).click();
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();
}
