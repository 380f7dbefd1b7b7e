import { createFakeServer, TEST_EMAIL } from '@/test/fakeServer';
import { buildReading } from '@/test/readings';
import { createSyncedDevice, type TestDevice } from '@/test/testDevice';

const OTHER_EMAIL = 'other@example.com';

async function createSignedOutDevice() {
  const server = createFakeServer();
  const device = await createSyncedDevice(server, { readings: [buildReading({ id: 'first' })] });
  await device.signOut('keep');
  return { server, device };
}

async function syncWithAccount(device: TestDevice, email: string) {
  await device.signIn(email);
  await device.syncJournal();
  await device.signOut('keep');
}

test('marks every reading pending at each sign-in', async () => {
  const { device } = await createSignedOutDevice();

  await device.signIn();

  expect(await device.loadSyncSummary()).toMatchObject({ pendingCount: 1 });
});

test('does not ask before signing in to the same account', async () => {
  const { device } = await createSignedOutDevice();

  await device.signIn(TEST_EMAIL, async () => false);

  expect(device.isSignedIn()).toBe(true);
});

test('does not ask before an empty journal changes account', async () => {
  const { device } = await createSignedOutDevice();
  await device.deleteAllData();

  await device.signIn(OTHER_EMAIL, async () => false);

  expect(device.isSignedIn()).toBe(true);
});

test('cancels the sign-in when a merge into another account is declined', async () => {
  const { device } = await createSignedOutDevice();

  await device.signIn(OTHER_EMAIL, async () => false);

  expect(await device.tokenStore.readToken()).toBeNull();
  expect(await device.loadSyncSummary()).toMatchObject({ email: TEST_EMAIL, pendingCount: 0 });
});

test("does not send one account's deletions to another", async () => {
  const { server, device } = await createSignedOutDevice();
  await device.deleteReading('first');

  await syncWithAccount(device, OTHER_EMAIL);

  expect(server.getAccount(OTHER_EMAIL).listRecords()).toEqual([]);
});

test('applies a waiting deletion when its account returns, although another account restored the reading', async () => {
  const { server, device } = await createSignedOutDevice();
  server.getAccount(OTHER_EMAIL).pushRecords(await device.listReadings());
  await device.deleteReading('first');
  await syncWithAccount(device, OTHER_EMAIL);
  expect(await device.listReadings()).toHaveLength(1);

  await syncWithAccount(device, TEST_EMAIL);

  expect(await device.listReadings()).toEqual([]);
});

test('keeps an unsent deletion when the journal is cleared', async () => {
  const { device } = await createSignedOutDevice();
  await device.signIn();
  await device.deleteReading('first');
  await device.signOut('clear');

  await syncWithAccount(device, TEST_EMAIL);

  expect(await device.listReadings()).toEqual([]);
});

test('signs out while the server is unreachable', async () => {
  const server = createFakeServer();
  const device = await createSyncedDevice(server);
  server.setInterceptor(() => Promise.reject(new TypeError('fetch failed')));

  await device.signOut('keep');

  expect(await device.tokenStore.readToken()).toBeNull();
});
