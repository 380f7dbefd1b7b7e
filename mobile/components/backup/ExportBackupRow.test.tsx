import { screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { renderApp } from '@/test/renderApp';

const readings = [buildReading()];

test('shares a backup named for today', async () => {
  const { files } = await renderApp('/settings', { readings });

  await pressControl(/Export database/);

  expect(files.sharedFiles).toMatchObject([{ name: 'sixfold-backup-2027-01-09.json' }]);
});

test('is disabled for an empty journal, and says why', async () => {
  await renderApp('/settings');

  expect(screen.getByRole('button', { name: /Nothing to back up yet/ })).toBeDisabled();
});

test('ignores a second press while the share sheet is open', async () => {
  const { files } = await renderApp('/settings', { readings });
  files.shareFile.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));

  await pressControl(/Export database/);
  await pressControl(/Export database/);

  expect(files.shareFile).toHaveBeenCalledTimes(1);
});

test('says so when the file cannot be written', async () => {
  const { files } = await renderApp('/settings', { readings });
  files.writeTextFile.mockRejectedValue(new Error('no space left on device'));

  await pressControl(/Export database/);

  expect(screen.getByText(/Couldn’t export the backup/)).toBeOnTheScreen();
});
