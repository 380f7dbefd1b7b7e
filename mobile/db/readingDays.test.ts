import { buildReading, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { countReadingsByDay } from './readingDays';

test('counts each reading on the calendar day where it was made', async () => {
  const database = await createTestDatabase();
  await storeRecords(database, [
    buildReading({ createdAt: '2027-01-09T02:00:00.000Z', utcOffsetMinutes: -480 }),
    buildReading({ createdAt: '2027-01-08T20:00:00.000Z', utcOffsetMinutes: 330 }),
    buildReading({ createdAt: '2027-01-09T12:00:00.000Z', utcOffsetMinutes: 0 }),
  ]);

  expect(await database.runQuery(countReadingsByDay)).toEqual([
    { day: '2027-01-08', readingCount: 1 },
    { day: '2027-01-09', readingCount: 2 },
  ]);
});
