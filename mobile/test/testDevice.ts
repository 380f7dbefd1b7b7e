import { requestCode } from '@/api/account';
import { importBackup } from '@/db/backupImport';
import { deleteAllData } from '@/db/bulkDeletion';
import { deleteReading, updateReading } from '@/db/readingWrites';
import { findReading } from '@/db/records';
import { loadSyncSummary } from '@/db/syncStates';
import type { ImportMode } from '@/domain/backupMerge';
import type { ReadingChanges } from '@/domain/editing';
import type { Reading } from '@/domain/reading';
import { buildBackup } from '@/export/backup';
import { parseBackup } from '@/export/backupParser';
import { createVersionEntry } from '@/state/journal';
import type { Services } from '@/state/services';
import { signIn, signOut, type SignOutMode } from '@/sync/accountActions';
import { createAuthenticator } from '@/sync/authenticator';
import { createSyncEngine } from '@/sync/syncEngine';
import { ignoreProgress } from './backups';
import { createPickedFile } from './fakeFiles';
import { TEST_EMAIL } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { listStoredReadings, storeRecords } from './readings';
import type { TestServer } from './testServers';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** The app without its screens: its real database, sync and import code. It syncs only when told to. */
export async function createTestDevice(server: TestServer, overrides: Partial<Services> = {}) {
  const services = await createFakeServices({ api: server.createClient(), ...overrides });
  const { database, clock, randomSource } = services;
  const authenticator = createAuthenticator(services);
  const onJournalChange = jest.fn();
  const syncEngine = createSyncEngine({
    database,
    clock,
    authenticator,
    onJournalChange,
    onSyncEnd: async () => undefined,
  });
  const isSignedIn = () => authenticator.getState().status === 'signedIn';
  const getDeletionOptions = () => ({ isSignedIn: isSignedIn(), now: clock.getNow(), onProgress: ignoreProgress });

  return {
    ...services,
    authenticator,
    syncEngine,
    onJournalChange,
    isSignedIn,
    syncJournal: syncEngine.syncJournal,
    async signIn(email = TEST_EMAIL, confirmSwitch = async () => true) {
      await requestCode(authenticator.sendRequest, email);
      await signIn({ database, authenticator }, { email, code: await server.getLatestCode(email), confirmSwitch });
    },
    signOut: (mode: SignOutMode) => signOut({ database, authenticator }, mode),
    loadSyncSummary: () => database.runQuery(loadSyncSummary),
    listReadings: () => listStoredReadings(database),
    storeReadings: (readings: Reading[]) => storeRecords(database, readings),
    editReading: (readingId: string, changes: ReadingChanges) =>
      database.runTransaction(async (session) => {
        const reading = (await findReading(session, readingId))!;
        await updateReading(session, { reading, changes }, createVersionEntry(randomSource), clock.getNow());
      }),
    deleteReading: (readingId: string) =>
      database.runTransaction((session) => deleteReading(session, readingId, clock.getNow())),
    deleteAllData: () => database.runTransaction((session) => deleteAllData(session, getDeletionOptions())),
    exportBackup: () => database.runQuery((session) => buildBackup(session, clock.getNow(), ignoreProgress)),
    async importBackup(backupText: string, mode: ImportMode, entry = createVersionEntry(randomSource)) {
      const { readings } = await parseBackup(createPickedFile(backupText), ignoreProgress);
      await database.runTransaction((session) =>
        importBackup(session, readings, { ...getDeletionOptions(), mode, entry }),
      );
    },
  };
}

/** Returns a device that had `readings`, then signed in as `email` and synced. */
export async function createSyncedDevice(
  server: TestServer,
  {
    email = TEST_EMAIL,
    readings = [],
    ...overrides
  }: Partial<Services> & { email?: string; readings?: Reading[] } = {},
) {
  const device = await createTestDevice(server, overrides);
  await device.storeReadings(readings);
  await device.signIn(email);
  await device.syncJournal();
  return device;
}
