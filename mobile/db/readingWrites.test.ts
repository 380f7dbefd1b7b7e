import { buildReading, editReading, listStoredReadings, storeRecords, TEST_NOW } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { listDiaryPage } from './diary';
import { deleteReading, finalizeExpiredDrafts, saveReading } from './readingWrites';
import { account } from './schema';

test('makes a saved note searchable', async () => {
  const database = await createTestDatabase();
  const reading = buildReading();
  await storeRecords(database, [reading]);

  await database.runTransaction((session) => saveReading(session, editReading(reading, { notes: 'Van' }, 'local')));

  expect(await database.runQuery((session) => listDiaryPage(session, { searchQuery: 'van' }, null))).toHaveLength(1);
});

test.each([
  ['2027-01-08T14:59:00.000Z', '', 'saved'],
  ['2027-01-08T14:59:00.000Z', ' ', 'saved'],
  ['2027-01-08T15:01:00.000Z', '', 'draft'],
  ['2027-01-08T14:59:00.000Z', 'Unfinished thought', 'draft'],
])('leaves a draft from %s with notes "%s" as %s', async (createdAt, notes, expectedStatus) => {
  const database = await createTestDatabase();
  await storeRecords(database, [buildReading({ createdAt, notes, status: 'draft' })]);

  await database.runTransaction((session) => finalizeExpiredDrafts(session, TEST_NOW));

  expect(await listStoredReadings(database)).toMatchObject([{ status: expectedStatus }]);
});

test('keeps no tombstone on a device that never had an account', async () => {
  const database = await createTestDatabase();
  await storeRecords(database, [buildReading({ id: 'first' })]);

  await database.runTransaction((session) => deleteReading(session, 'first', TEST_NOW));

  expect(await database.executeSql('SELECT id FROM readings UNION SELECT id FROM tombstones')).toEqual([]);
});

test('keeps a pending tombstone for the last account', async () => {
  const database = await createTestDatabase();
  await database.runQuery((session) => session.insert(account).values({ userId: 'user', email: 'ada@example.com' }));
  await storeRecords(database, [buildReading({ id: 'first' })]);

  await database.runTransaction((session) => deleteReading(session, 'first', TEST_NOW));

  expect(await database.executeSql('SELECT user_id, id, sync_state FROM tombstones')).toEqual([
    ['user', 'first', 'pending'],
  ]);
});
