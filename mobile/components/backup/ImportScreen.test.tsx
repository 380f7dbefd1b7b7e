import { screen } from '@testing-library/react-native';
import { formatBackup } from '@/test/backups';
import { createFakeFiles, createPickedFile } from '@/test/fakeFiles';
import { createFakeDialogs } from '@/test/fakeServices';
import { pressControl } from '@/test/pressControl';
import { buildReading, listStoredReadings } from '@/test/readings';
import { renderApp } from '@/test/renderApp';

const storedReading = buildReading({ id: 'stored' });
const backupText = formatBackup([buildReading(), buildReading()]);

async function pickBackup(text: string, options: Parameters<typeof renderApp>[1] = {}) {
  const files = createFakeFiles({ pickedFile: createPickedFile(text) });
  const app = await renderApp('/import', { readings: [storedReading], files, ...options });
  await pressControl('Choose a file');
  return app;
}

async function replaceJournal() {
  await pressControl('Replace', 'radio');
  await pressControl('Replace my journal');
}

test('says what a merge would do', async () => {
  await pickBackup(backupText);

  expect(screen.getByText('This adds 2 readings. No reading is deleted.')).toBeOnTheScreen();
});

test('merges the backup into the journal', async () => {
  await pickBackup(backupText);

  await pressControl('Merge into my journal');

  expect(screen.getByText('Your journal now has 3 readings.')).toBeOnTheScreen();
});

test('replaces the journal with the backup', async () => {
  await pickBackup(backupText);

  await replaceJournal();

  expect(screen.getByText('Your journal now has 2 readings.')).toBeOnTheScreen();
});

test('changes nothing when the confirmation of Replace is declined', async () => {
  const { database } = await pickBackup(backupText, { dialogs: createFakeDialogs({ isConfirmed: false }) });

  await replaceJournal();

  expect(await listStoredReadings(database)).toEqual([storedReading]);
});

test('warns a signed-in user that Replace applies to every device', async () => {
  const { dialogs } = await pickBackup(backupText, { isSignedIn: true });

  await replaceJournal();

  expect(dialogs.requestConfirmation.mock.lastCall[0].message).toBe(
    'This adds 2 readings and deletes 1 reading that the backup doesn’t have. You are signed in, so this applies to every device. It can’t be undone.',
  );
});

test('says so when the import cannot be stored', async () => {
  const { database } = await pickBackup(backupText);
  database.setStorageFull(true);

  await pressControl('Merge into my journal');

  expect(screen.getByText('Couldn’t import the backup')).toBeOnTheScreen();
});

test('refuses an invalid file and names the cause', async () => {
  await pickBackup(backupText.slice(0, 100));

  expect(screen.getByRole('heading', { name: "This file isn't a valid backup" })).toBeOnTheScreen();
  expect(screen.getByText(/^It is cut short or damaged/)).toBeOnTheScreen();
});

test('does not treat a cancelled picker as an error', async () => {
  await renderApp('/import');

  await pressControl('Choose a file');

  expect(screen.getByRole('heading', { name: 'Restore from a backup' })).toBeOnTheScreen();
});

test('says so when the picker cannot copy the file', async () => {
  const { files } = await renderApp('/import');
  files.pickFile.mockRejectedValue(new Error('input stream was null'));

  await pressControl('Choose a file');

  expect(screen.getByRole('heading', { name: 'Couldn’t open the file' })).toBeOnTheScreen();
});
