import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '@/test/fakeServer';
import { createFakeDialogs } from '@/test/fakeServices';
import { pressControl } from '@/test/pressControl';
import { buildReading, listStoredReadings, storeRecords } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

async function openSignOut(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/account', { isSignedIn: true, readings: [buildReading({ id: 'first' })], ...options });
  await pressControl('Sign out');
  return app;
}

test('signs out and keeps the journal', async () => {
  const { database } = await openSignOut();

  await pressControl('Keep journal');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await listStoredReadings(database)).toHaveLength(1);
});

test('revokes the token', async () => {
  const { server, tokenStore } = await openSignOut();
  const token = await tokenStore.readToken();

  await pressControl('Keep journal');

  expect(server.requests.at(-1)).toMatchObject({ route: 'POST /auth/signout', token });
});

test('syncs before it clears the journal', async () => {
  const { server, database } = await openSignOut();
  await storeRecords(database, [buildReading({ id: 'second' })]);

  await pressControl('Clear journal');

  expect(await listStoredReadings(database)).toEqual([]);
  expect(server.getAccount().listRecords()).toMatchObject([{ deletedAt: null }, { id: 'second', deletedAt: null }]);
});

test('does not clear if Keep is chosen while the last sync runs', async () => {
  const { server, database } = await openSignOut();
  server.setInterceptor((_request, forwardRequest) =>
    new Promise((resolve) => setTimeout(resolve, 5000)).then(forwardRequest),
  );
  await pressControl('Clear journal');

  await pressControl('Keep journal');
  await advanceTime(20_000);

  expect(await listStoredReadings(database)).toHaveLength(1);
});

test('does not clear if the last sync finds the account gone', async () => {
  const { server, database } = await openSignOut();
  server.setInterceptor(() => createErrorResponse(401, 'invalid_token'));

  await pressControl('Clear journal');

  expect(screen.getByText('Your sign-in has expired')).toBeOnTheScreen();
  expect(await listStoredReadings(database)).toHaveLength(1);
});

test('says that clearing failed, and clears at the next attempt', async () => {
  const { database } = await openSignOut();
  database.setStorageFull(true);
  await pressControl('Clear journal');
  expect(screen.getByText('Couldn’t clear the journal. Try again.')).toBeOnTheScreen();

  database.setStorageFull(false);
  await pressControl('Clear journal');

  expect(await listStoredReadings(database)).toEqual([]);
});

describe('with a change that cannot sync', () => {
  async function attemptClear({ isConfirmed = true } = {}) {
    const app = await openSignOut({ isOnline: false, dialogs: createFakeDialogs({ isConfirmed }) });
    await pressControl('Clear journal');
    return app;
  }

  test('warns instead of clearing', async () => {
    const { database } = await attemptClear();

    expect(screen.getByText('1 change couldn’t sync')).toBeOnTheScreen();
    expect(await listStoredReadings(database)).toHaveLength(1);
  });

  test('exports a backup', async () => {
    const { files } = await attemptClear();

    await pressControl('Export a backup');

    expect(JSON.parse(files.sharedFiles[0].text).readings).toMatchObject([{ id: 'first' }]);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('Clear anyway with the confirmation %p leaves %p readings', async (isConfirmed, expectedCount) => {
    const { database } = await attemptClear({ isConfirmed });

    await pressControl('Clear anyway');

    expect(await listStoredReadings(database)).toHaveLength(expectedCount);
  });
});
