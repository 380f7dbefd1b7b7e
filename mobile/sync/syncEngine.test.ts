import { findAccount } from '@/db/account';
import type { Reading } from '@/domain/reading';
import { createFakeServer, type FakeServer, type Interceptor } from '@/test/fakeServer';
import { buildReading } from '@/test/readings';
import { createSyncedDevice } from '@/test/testDevice';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';

function buildReadings(count: number, notes = '') {
  return Array.from({ length: count }, () => buildReading({ notes }));
}

async function createPendingDevice(readings: Reading[] = [buildReading({ id: 'first' })]) {
  const server = createFakeServer();
  const device = await createSyncedDevice(server);
  await device.storeReadings(readings);
  server.requests.length = 0;
  return { server, device };
}

function listBatchSizes(server: FakeServer) {
  return server.requests.filter(({ route }) => route === PUSH).map(({ body }) => body.readings.length);
}

/** Runs `task` while the response to the next request for `route` is on its way. */
function runDuringRequest(server: FakeServer, route: string, task: () => unknown) {
  server.setInterceptor(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.route === route) {
      server.setInterceptor(null);
      await task();
    }
    return response;
  });
}

function limitBodySize(maxLength: number): Interceptor {
  return ({ body }, forwardRequest) =>
    JSON.stringify(body).length > maxLength ? new Response('Content Too Large', { status: 413 }) : forwardRequest();
}

test('pushes, then pulls', async () => {
  const { server, device } = await createPendingDevice();

  await device.syncJournal();

  expect(server.requests.map(({ route }) => route)).toEqual([PUSH, PULL]);
});

test('runs one more sync for all the calls made during a sync', async () => {
  const { server, device } = await createPendingDevice();

  await Promise.all([device.syncJournal(), device.syncJournal(), device.syncJournal()]);

  expect(server.requests.map(({ route }) => route)).toEqual([PUSH, PULL, PULL]);
});

test.each([
  ['200 records', buildReadings(201), [200, 1]],
  ['1 MiB', buildReadings(3, '乾'.repeat(150_000)), [2, 1]],
  ['one record above 1 MiB', buildReadings(2, '乾'.repeat(400_000)), [1, 1]],
])('limits a batch to %s', async (_description, readings, expectedSizes) => {
  const { server, device } = await createPendingDevice(readings);

  await device.syncJournal();

  expect(listBatchSizes(server)).toEqual(expectedSizes);
});

test('pushes an edit that was made during the push', async () => {
  const { server, device } = await createPendingDevice();
  runDuringRequest(server, PUSH, () => device.editReading('first', { notes: 'One box a day.' }));

  await device.syncJournal();

  expect(server.getAccount().listRecords()).toMatchObject([{ notes: 'One box a day.' }]);
});

test('reports no journal change when its own push comes back during typing', async () => {
  const { server, device } = await createPendingDevice();
  runDuringRequest(server, PULL, () => device.editReading('first', { notes: 'One box a day.' }));

  await device.syncJournal();

  expect(device.onJournalChange).not.toHaveBeenCalled();
});

test('stops after three rounds if a record stays pending', async () => {
  const { server, device } = await createPendingDevice();
  server.setInterceptor(({ route }, forwardRequest) =>
    route === PUSH ? Response.json({ acceptedIds: [], rejected: [] }) : forwardRequest(),
  );

  await device.syncJournal();

  expect(listBatchSizes(server)).toEqual([1, 1, 1]);
});

test('discards a response that arrives after a change of account', async () => {
  const { server, device } = await createPendingDevice();
  runDuringRequest(server, PULL, async () => {
    await device.signOut('clear');
    await device.signIn('other@example.com');
  });

  await device.syncJournal();

  expect(await device.listReadings()).toEqual([]);
  expect(await device.database.runQuery(findAccount)).toMatchObject({ syncCursor: null });
});

test('pulls a page again that could not be stored', async () => {
  const { server, device } = await createPendingDevice([]);
  server.getAccount().pushRecords([buildReading({ id: 'remote' })]);
  device.database.setStorageFull(true);
  await device.syncJournal();
  expect(device.syncEngine.getState().failure).toBe('storage');

  device.database.setStorageFull(false);
  await device.syncJournal();

  expect(await device.listReadings()).toMatchObject([{ id: 'remote' }]);
});

test('stores nothing of a page that holds an invalid record', async () => {
  const { server, device } = await createPendingDevice([]);
  server.getAccount().pushRecords([buildReading(), buildReading({ primaryNumber: 65 })]);

  await device.syncJournal();

  expect(device.syncEngine.getState().failure).toBe('invalidResponse');
  expect(await device.listReadings()).toEqual([]);
});

describe.each<[string, Interceptor, string]>([
  ['the server stops before it stores a push', () => Promise.reject(new TypeError('fetch failed')), 'unreachable'],
  [
    'the server stops after it stores a push',
    (_request, forwardRequest) => forwardRequest().then(() => Promise.reject(new TypeError('fetch failed'))),
    'unreachable',
  ],
  ['a proxy answers with an error page', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }), 'serverError'],
  ['a captive portal answers with HTML', () => new Response('<h1>Hotel Wi-Fi</h1>'), 'unreachable'],
  ['a captive portal answers with JSON', () => Response.json({ captive: true }), 'invalidResponse'],
])('when %s', (_description, interceptor, expectedFailure) => {
  async function failSync() {
    const { server, device } = await createPendingDevice();
    server.setInterceptor(interceptor);
    await device.syncJournal();
    return { server, device };
  }

  test('reports the failure and keeps the record pending', async () => {
    const { device } = await failSync();

    expect(device.syncEngine.getState().failure).toBe(expectedFailure);
    expect(await device.loadSyncSummary()).toMatchObject({ pendingCount: 1 });
  });

  test('completes at the next sync', async () => {
    const { server, device } = await failSync();

    server.setInterceptor(null);
    await device.syncJournal();

    expect(device.syncEngine.getState()).toMatchObject({ failure: null, needsRetry: false });
    expect(server.getAccount().listRecords()).toMatchObject([{ id: 'first' }]);
  });
});

describe('behind a proxy that answers 413', () => {
  async function syncOversizedReading() {
    const { server, device } = await createPendingDevice([
      buildReading({ id: 'long', notes: 'a'.repeat(3000) }),
      ...buildReadings(6),
    ]);
    server.setInterceptor(limitBodySize(2000));
    await device.syncJournal();
    return { server, device };
  }

  test('rejects only the reading that is too large by itself', async () => {
    const { server, device } = await syncOversizedReading();

    expect(server.getAccount().listRecords()).toHaveLength(6);
    expect(await device.loadSyncSummary()).toMatchObject({ pendingCount: 0, rejectedReadings: [{ id: 'long' }] });
  });

  test('leaves a rejected reading out of an ordinary sync', async () => {
    const { server, device } = await syncOversizedReading();
    server.requests.length = 0;

    await device.syncJournal();

    expect(listBatchSizes(server)).toEqual([]);
  });

  test('sends a rejected reading once it is edited', async () => {
    const { server, device } = await syncOversizedReading();

    await device.editReading('long', { notes: 'Shorter.' });
    await device.syncJournal();

    expect(server.getAccount().listRecords()).toHaveLength(7);
  });

  test('sends a rejected reading again on request', async () => {
    const { server, device } = await syncOversizedReading();

    server.setInterceptor(null);
    await device.syncEngine.syncIncludingRejected();

    expect(server.getAccount().listRecords()).toHaveLength(7);
  });
});
