import { buildReading, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { findRelatedReadings } from './relatedReadings';

async function findRelated(reading, otherReadings) {
  const database = await createTestDatabase();
  await storeRecords(database, [reading, ...otherReadings]);
  return database.runQuery((session) => findRelatedReadings(session, reading));
}

test('lists earlier readings that share a changing line first, then the newest', async () => {
  const { earlierReadings } = await findRelated(buildReading({ lines: '979878' }), [
    buildReading({ id: 'unchanging', lines: '777878', createdAt: '2026-12-01T12:00:00.000Z' }),
    buildReading({ id: 'line 2', lines: '797878', createdAt: '2026-11-01T12:00:00.000Z' }),
    buildReading({ id: 'lines 2 and 3', lines: '799878', createdAt: '2026-10-01T12:00:00.000Z' }),
  ]);

  expect(earlierReadings).toMatchObject([
    { id: 'lines 2 and 3', sharedPositions: [3] },
    { id: 'unchanging', sharedPositions: [] },
    { id: 'line 2', sharedPositions: [] },
  ]);
});

test.each([
  ['a later reading', { createdAt: '2027-01-09T14:00:00.000Z' }],
  ['another hexagram', { lines: '777777', createdAt: '2026-12-01T12:00:00.000Z' }],
])('leaves %s out of the earlier readings', async (_, fields) => {
  expect((await findRelated(buildReading(), [buildReading(fields)])).earlierReadings).toEqual([]);
});

test('has no parent when the parent was deleted', async () => {
  expect((await findRelated(buildReading({ parentReadingId: 'deleted' }), [])).parent).toBeNull();
});
