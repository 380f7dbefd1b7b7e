import { setImmediate } from 'node:timers/promises';
import { createStore } from '@/services/store';
import type { NotesEditor } from '@/state/notesEditor';
import { createFakeServer, TEST_EMAIL } from '../fakeServer';
import { buildReading, TEST_NOW } from '../readings';
import { createSyncedDevice } from '../testDevice';
import { createEditHistory } from './editHistory';

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
export type SimulatedDevice = Simulation['devices'][number];

/** A request or response in transit. */
interface Message {
  deliver(): void;
  drop(): void;
}

/** Three synced devices, and a network that holds each message until a step delivers or drops it. */
export async function createSimulation() {
  const server = createFakeServer();
  const messages: Message[] = [];
  let idCount = 0;

  /** Sequential ids keep a run reproducible. */
  function createId() {
    idCount += 1;
    return String(idCount);
  }

  async function createDevice() {
    const network = createStore({ isOnline: true });
    const time = createStore(TEST_NOW);
    const device = await createSyncedDevice(server, {
      api: server.createClient(network),
      clock: { getNow: time.getState },
      randomSource: { getByte: () => 0, createUuid: createId },
      readings: [buildReading({ id: 'shared' })],
    });
    const openReading = null as { readingId: string; editor: NotesEditor } | null;
    return { ...device, network, time, openReading, email: TEST_EMAIL };
  }

  function waitForDelivery() {
    return new Promise<void>((resolve, reject) => {
      messages.push({ deliver: resolve, drop: () => reject(new TypeError('fetch failed')) });
    });
  }

  const devices = [await createDevice(), await createDevice(), await createDevice()];
  server.setInterceptor(async ({ route }, forwardRequest) => {
    if (!route.includes('/sync/')) return forwardRequest();
    await waitForDelivery();
    const response = await forwardRequest();
    await waitForDelivery();
    return response;
  });

  /** Ends all faults, signs every device in to the first account, and lets each sync twice. */
  async function convergeDevices() {
    await setImmediate();
    server.setInterceptor(null);
    for (const message of messages) message.drop();
    for (const device of devices) {
      device.network.setState({ isOnline: true });
      if (device.email !== TEST_EMAIL) await device.signOut('keep');
      if (!device.isSignedIn()) await device.signIn();
    }
    for (const device of [...devices, ...devices]) await device.syncJournal();
  }

  return {
    server,
    devices,
    messages,
    backupTexts: [] as string[],
    history: createEditHistory(),
    createId,
    convergeDevices,
  };
}
