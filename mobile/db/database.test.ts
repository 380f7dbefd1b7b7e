import { buildReading, listStoredReadings, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { writeRecords } from './records';

test('rolls back a failed transaction without affecting a concurrent one', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.runTransaction(async (session) => {
      await writeRecords(session, [buildReading({ id: 'rolled-back' })]);
      throw new Error('injected failure');
    }),
    storeRecords(database, [buildReading({ id: 'committed' })]),
  ]);

  expect(await listStoredReadings(database)).toMatchObject([{ id: 'committed' }]);
});

test('overwrites deleted content in the database file', async () => {
  const database = await createTestDatabase();

  expect(await database.executeSql('PRAGMA secure_delete')).toEqual([[1]]);
});

test.each(['null', '007', '{"a": 1}', `'); DROP TABLE readings; --`, 'Über 乾 𠮷 \\n "yes"\r\n\u2028'])(
  'stores the text %j unchanged',
  async (notes) => {
    const database = await createTestDatabase();
    const reading = buildReading({ notes });

    await storeRecords(database, [reading]);

    expect(await listStoredReadings(database)).toEqual([reading]);
  },
);
