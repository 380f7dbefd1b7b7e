import { createEmail, expect, openConnectedApp, signIn, test } from './account';
import { enterReading, getButton, getVisibleText, openFromSidebar } from './actions';
import { deleteAllData, exportBackup, mergeBackup } from './fileActions';

test('signed in, Delete all data and the restore after it both reach a second device', async ({ page, secondPage }) => {
  const email = createEmail();
  await openConnectedApp(page);
  await enterReading(page, { question: 'What stays?' });
  await getButton(page, 'Back').click();
  await signIn(page, email);
  await openConnectedApp(secondPage);
  await signIn(secondPage, email);
  await openFromSidebar(secondPage, 'Diary');
  await expect(getButton(secondPage, /What stays/)).toBeVisible();
  await openFromSidebar(page, 'Settings');
  const backupText = await exportBackup(page);

  await deleteAllData(page);
  await expect(getVisibleText(secondPage, 'No readings yet')).toBeVisible();
  await openFromSidebar(page, 'Settings');
  await mergeBackup(page, backupText);

  await expect(getButton(secondPage, /What stays/)).toBeVisible();
  await expect(getButton(page, /What stays/)).toBeVisible();
});
