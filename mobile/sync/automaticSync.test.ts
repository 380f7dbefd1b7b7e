import { createStore } from '@/services/store';
import { createFakeServer } from '@/test/fakeServer';
import { buildReading } from '@/test/readings';
import { createSyncedDevice } from '@/test/testDevice';
import { startAutomaticSync } from './automaticSync';

async function startDevice() {
  const server = createFakeServer();
  const network = createStore({ isOnline: true });
  const api = server.createClient(network);
  const device = await createSyncedDevice(server, { api, readings: [buildReading({ id: 'first' })] });
  jest.useFakeTimers();
  const stopAutomaticSync = startAutomaticSync({ ...device, api, token: device.authenticator.getState().token! });
  await jest.advanceTimersByTimeAsync(5000);
  server.requests.length = 0;
  return { server, network, device, stopAutomaticSync };
}

afterEach(() => jest.useRealTimers());

test('sends no request while nothing changes', async () => {
  const { server } = await startDevice();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.requests).toEqual([]);
});

test('pushes once, a second after the last of several edits', async () => {
  const { server, device } = await startDevice();

  for (const notes of ['One', 'One box', 'One box a day.']) {
    await jest.advanceTimersByTimeAsync(900);
    await device.editReading('first', { notes });
  }
  await jest.advanceTimersByTimeAsync(1100);

  const pushes = server.requests.filter(({ route }) => route === 'POST /sync/push');
  expect(pushes).toMatchObject([{ body: { readings: [{ notes: 'One box a day.' }] } }]);
});

test('pulls when the server reports a change', async () => {
  const { server, device } = await startDevice();

  server.getAccount().pushRecords([buildReading()]);
  await jest.advanceTimersByTimeAsync(500);

  expect(await device.listReadings()).toHaveLength(2);
});

test('reconnects a dropped socket and pulls what it missed', async () => {
  const { server, network, device } = await startDevice();
  network.setState({ isOnline: false });
  server.getAccount().pushRecords([buildReading()]);
  await jest.advanceTimersByTimeAsync(10_000);

  network.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await device.listReadings()).toHaveLength(2);
});

test('retries a failed sync at doubling intervals, up to 30 seconds', async () => {
  const { server, device } = await startDevice();
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  server.setInterceptor(() => {
    attemptSeconds.push(Math.round((Date.now() - startTime) / 1000));
    return new Response('<h1>Bad Gateway</h1>', { status: 502 });
  });

  await device.editReading('first', { notes: 'One box a day.' });
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([1, 2, 4, 8, 16, 32, 62, 92]);
});

test('recovers from a request that never gets a response', async () => {
  const { server, device } = await startDevice();
  server.setInterceptor(() => new Promise(() => undefined));
  await device.editReading('first', { notes: 'One box a day.' });
  await jest.advanceTimersByTimeAsync(2000);

  server.setInterceptor(null);
  await jest.advanceTimersByTimeAsync(62_000);

  expect(server.getAccount().listRecords()).toMatchObject([{ notes: 'One box a day.' }]);
});

test('signs out when the server closes the socket of a revoked token', async () => {
  const { server, device } = await startDevice();

  server.revokeAllTokens();
  await jest.advanceTimersByTimeAsync(500);

  expect(device.authenticator.getState().status).toBe('expired');
});

test('ignores edits and events once it is stopped', async () => {
  const { server, device, stopAutomaticSync } = await startDevice();

  stopAutomaticSync();
  await device.editReading('first', { notes: 'One box a day.' });
  server.getAccount().pushRecords([buildReading()]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.requests).toEqual([]);
});
