import { setImmediate } from 'node:timers/promises';
import { createStore } from '@/services/store';
import type { NotesEditor } from '@/state/notesEditor';
import { createFakeServer, TEST_EMAIL, type FakeRequest } from '../fakeServer';
import { buildReading, TEST_NOW } from '../readings';
import { createSyncedDevice } from '../testDevice';
import { createEditHistory } from './editHistory';

const MIN_READING_COUNT = 2;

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
    });
    const openReading = null as { readingId: string; editor: NotesEditor } | null;
    return { ...device, network, time, openReading, email: TEST_EMAIL };
  }

  function waitForDelivery() {
    return new Promise<void>((resolve, reject) => {
      messages.push({ deliver: resolve, drop: () => reject(new TypeError('fetch failed')) });
    });
  }

  async function holdMessages({ route }: FakeRequest, forwardRequest: () => Promise<Response>) {
    if (!route.includes('/sync/')) return forwardRequest();
    await waitForDelivery();
    const response = await forwardRequest();
    await waitForDelivery();
    return response;
  }

  const devices = [await createDevice(), await createDevice(), await createDevice()];

  /** Gives every device the same readings to contend for, then starts holding messages. */
  async function startEpisode() {
    while ((await devices[0].listReadings()).length < MIN_READING_COUNT) {
      await devices[0].storeReadings([buildReading({ id: createId() })]);
      for (const device of devices) await device.syncJournal();
    }
    server.setInterceptor(holdMessages);
  }

  /** Ends all faults, signs every device in to the first account, and lets each sync three times. */
  async function convergeDevices() {
    await setImmediate();
    server.setInterceptor(null);
    for (const message of messages.splice(0)) message.drop();
    for (const device of devices) {
      device.network.setState({ isOnline: true });
      if (device.email !== TEST_EMAIL) await device.signOut('keep');
      device.email = TEST_EMAIL;
      if (!device.isSignedIn()) await device.signIn();
    }
    // The second pass can push again: it restores interpretations, which have no version entry to protect them.
    for (const device of [...devices, ...devices, ...devices]) await device.syncJournal();
  }

  return {
    server,
    devices,
    messages,
    backupTexts: [] as string[],
    history: createEditHistory(),
    createId,
    startEpisode,
    convergeDevices,
  };
}
