import { formatBackup, importBackupText } from '@/test/backups';
import { buildReading, listStoredReadings, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { compareBackup } from './backupImport';
import { account } from './schema';

const storedReading = buildReading({ id: 'stored' });
const backupText = formatBackup([buildReading({ id: 'imported' })]);

async function createJournal() {
  const database = await createTestDatabase();
  await database.runQuery((session) => session.insert(account).values({ userId: 'user', email: 'mei@example.com' }));
  await storeRecords(database, [storedReading]);
  return database;
}

test('compares a backup with the journal', async () => {
  const database = await createJournal();
  await storeRecords(
    database,
    ['a', 'b', 'c'].map((id) => buildReading({ id })),
  );
  const backupReadings = [
    buildReading({ id: 'a', notes: 'Changed.' }),
    ...['b', 'c', 'd', 'e', 'f'].map((id) => buildReading({ id })),
  ];

  expect(await database.runQuery((session) => compareBackup(session, backupReadings))).toEqual({
    backupOnlyCount: 3,
    differentCount: 1,
    identicalCount: 2,
    journalOnlyCount: 1,
  });
});

test.each([
  ['merge', ['imported', 'stored']],
  ['replace', ['imported']],
] as const)('%s leaves the readings %j', async (mode, expectedIds) => {
  const database = await createJournal();

  await importBackupText(database, backupText, mode);

  expect((await listStoredReadings(database)).map((reading) => reading.id)).toEqual(expectedIds);
});

test.each([
  [true, [['stored']]],
  [false, []],
])('replace with isSignedIn %s leaves the tombstones %j', async (isSignedIn, expectedRows) => {
  const database = await createJournal();

  await importBackupText(database, backupText, 'replace', { isSignedIn });

  expect(await database.executeSql('select id from tombstones')).toEqual(expectedRows);
});

test('changes nothing when a write fails halfway through', async () => {
  const database = await createJournal();
  await database.executeSql(
    `create trigger fail_insert before insert on readings when new.id = 'reading-550' begin select raise(abort, 'disk is full'); end`,
  );
  const backupReadings = Array.from({ length: 600 }, (_, index) => buildReading({ id: `reading-${index}` }));

  await expect(importBackupText(database, formatBackup(backupReadings), 'replace')).rejects.toThrow();

  expect(await listStoredReadings(database)).toEqual([storedReading]);
});
