import { screen } from '@testing-library/react-native';
import { createFakeDialogs } from '@/test/fakeServices';
import { pressControl } from '@/test/pressControl';
import { buildReading, listStoredReadings } from '@/test/readings';
import { renderApp } from '@/test/renderApp';

function renderDeleteAccount(options?: Parameters<typeof renderApp>[1]) {
  return renderApp('/delete-account', { isSignedIn: true, readings: [buildReading({ id: 'first' })], ...options });
}

test('shares the cloud copy as a backup file', async () => {
  const { files } = await renderDeleteAccount();

  await pressControl('Download cloud copy');

  expect(files.sharedFiles).toEqual([
    { name: 'sixfold-cloud-copy-2027-01-09.json', text: expect.stringContaining('"id":"first"') },
  ]);
});

test('erases the readings on the server and keeps those on the device', async () => {
  const { server, database } = await renderDeleteAccount();

  await pressControl('Delete account');

  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
  expect(server.getAccount().listRecords()).toEqual([]);
  expect(await listStoredReadings(database)).toHaveLength(1);
});

test('deletes nothing without confirmation', async () => {
  const { server } = await renderDeleteAccount({ dialogs: createFakeDialogs({ isConfirmed: false }) });

  await pressControl('Delete account');

  expect(server.getAccount().listRecords()).toHaveLength(1);
});

test.each([
  ['Download cloud copy', 'Couldn’t download the copy. Try again.'],
  ['Delete account', 'Couldn’t delete your account. Try again.'],
])("%s does not take a captive portal's page for success", async (buttonName, expectedMessage) => {
  const { server } = await renderDeleteAccount();
  server.setInterceptor(() => new Response('<h1>Hotel Wi-Fi</h1>'));

  await pressControl(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('says why deleting is disabled while offline', async () => {
  await renderDeleteAccount({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  expect(screen.getByText('Go online to download or delete.')).toBeOnTheScreen();
});
