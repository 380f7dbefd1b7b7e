import { randomUUID } from 'node:crypto';
import type { Preferences } from '@/domain/preferences';
import { createStore } from '@/services/store';
import type { Services } from '@/state/services';
import { fakeControls } from './fakeControls';
import { createFakeDeviceLock } from './fakeDeviceLock';
import { createFakeFiles } from './fakeFiles';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeServer } from './fakeServer';
import { TEST_NOW } from './readings';
import { createTestDatabase } from './sqlJsExecutor';

/** Answers every confirmation with `isConfirmed`. */
export function createFakeDialogs({ isConfirmed }: { isConfirmed: boolean }) {
  return { requestConfirmation: jest.fn(async () => isConfirmed) };
}

/** Returns `bytes` in order, then zeros. */
export function createFakeRandomSource(bytes: number[] = []) {
  const remainingBytes = [...bytes];
  return { getByte: () => remainingBytes.shift() ?? 0, createUuid: () => randomUUID() };
}

export function createFakePreferenceStorage(preferences: Partial<Preferences> = {}) {
  const items = new Map([['preferences', JSON.stringify(preferences)]]);
  return {
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
  };
}

export function createFakeTokenStore(initialToken: string | null = null) {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token: string) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export async function createFakeServices(overrides: Partial<Services> = {}) {
  return {
    database: await createTestDatabase(),
    preferenceStorage: createFakePreferenceStorage(),
    api: createFakeServer().createClient(),
    tokenStore: createFakeTokenStore(),
    network: createStore({ isOnline: true }),
    clock: { getNow: () => TEST_NOW },
    randomSource: createFakeRandomSource(),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    dialogs: createFakeDialogs({ isConfirmed: true }),
    files: createFakeFiles(),
    notifier: createFakeNotifier(),
    deviceLock: createFakeDeviceLock(),
    controls: fakeControls,
    systemAppearance: { applyTheme: jest.fn() },
    ...overrides,
  };
}
