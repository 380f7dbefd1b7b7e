import { getButton, getTextbox, getVisibleText, selectMenuItem, setPreviewOption } from '../actions';
import { exportBackup, mergeBackup, pickBackup } from '../fileActions';
import { expect, test } from '../fixtures';

/** Returns a backup that keeps only the first of its readings, and adds `copyCount` daily copies of it. */
function buildLargeBackup(backupText: string, copyCount: number) {
  const backup = JSON.parse(backupText);
  const [reading] = backup.readings;
  const copies = Array.from({ length: copyCount }, (_, index) => ({
    ...reading,
    id: `copy-${index}`,
    createdAt: new Date(Date.parse(reading.createdAt) - index * 86_400_000),
  }));
  return JSON.stringify({ ...backup, readings: [{ ...reading, notes: 'Edited elsewhere.' }, ...copies] });
}

test('exporting a file', async ({ page, captureState }) => {
  await page.goto('/?sample=1&files=pending');
  await selectMenuItem(page, 'Export CSV');
  await expect(page.getByRole('progressbar', { name: 'Preparing your CSV' })).toBeVisible();
  await captureState('export-progress');

  await setPreviewOption(page, 'files', 'failing');
  await expect(getVisibleText(page, 'Couldn’t create the CSV')).toBeVisible();
  await captureState('export-failed');

  await setPreviewOption(page, 'files', '');
  await getButton(page, 'Back').click();
  await selectMenuItem(page, 'Export PDF');
  await expect(getVisibleText(page, 'Your PDF is ready')).toBeVisible();
  await captureState('export-ready');
});

test('choosing the dates of a PDF', async ({ page, captureState }) => {
  await page.goto('/settings?sample=1');
  await mergeBackup(page, buildLargeBackup(await exportBackup(page), 1100));
  await selectMenuItem(page, 'Export PDF');
  await expect(getButton(page, 'Create PDF')).toBeEnabled();
  await captureState('export-pdf-range', { isFullLength: true });

  await page.getByLabel('Last day').fill('2099-01-01');
  await expect(getButton(page, 'Create PDF')).toBeDisabled();
  await captureState('export-pdf-range-too-long');
});

test('importing a backup', async ({ page, captureState }) => {
  await page.goto('/settings?sample=1');
  const backupText = await exportBackup(page);
  await getButton(page, /^Import database/).click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureState('import');

  await setPreviewOption(page, 'files', 'pending');
  await pickBackup(page, backupText);
  await expect(getVisibleText(page, 'Checking the file')).toBeVisible();
  await captureState('import-checking');

  await setPreviewOption(page, 'files', 'failing');
  await expect(getVisibleText(page, 'Couldn’t open the file')).toBeVisible();
  await captureState('import-unreadable');

  await setPreviewOption(page, 'files', '');
  await pickBackup(page, backupText.replace(/"primaryNumber":\d+/, '"primaryNumber":65'));
  await expect(getVisibleText(page, "This file isn't a valid backup")).toBeVisible();
  await captureState('import-invalid');

  await pickBackup(page, buildLargeBackup(backupText, 24));
  await expect(getButton(page, 'Merge into my journal')).toBeVisible();
  await captureState('import-merge', { isFullLength: true });

  await page.getByRole('radio', { name: 'Replace' }).click();
  await captureState('import-replace', { isFullLength: true });

  await getButton(page, 'Replace my journal').click();
  await expect(getButton(page, 'Replace')).toBeVisible();
  await captureState('import-replace-confirmation');

  await setPreviewOption(page, 'storage', 'full');
  await getButton(page, 'Replace').click();
  await expect(getVisibleText(page, 'Couldn’t import the backup')).toBeVisible();
  await captureState('import-failed');

  await setPreviewOption(page, 'storage', '');
  await page.getByRole('radio', { name: 'Merge' }).click();
  await getButton(page, 'Merge into my journal').click();
  await expect(getVisibleText(page, 'Backup imported')).toBeVisible();
  await captureState('import-finished');
});

test('deleting all data', async ({ page, captureState }) => {
  await page.goto('/delete-all?sample=1&files=pending');
  await expect(getVisibleText(page, /^A backup of all \d+ readings/)).toBeVisible();
  await captureState('delete-all', { isFullLength: true });

  await getButton(page, /^Export a backup first/).click();
  await expect(page.getByRole('progressbar', { name: 'Preparing your backup' })).toBeVisible();
  await captureState('backup-progress');

  await setPreviewOption(page, 'files', 'failing');
  await setPreviewOption(page, 'storage', 'full');
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await expect(getVisibleText(page, /^Couldn’t (export|delete)/)).toHaveCount(2);
  await captureState('delete-all-failed', { isFullLength: true });
});
