import { buildReading, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { listDueReadings } from './dueReadings';

async function listDue(journal) {
  const database = await createTestDatabase();
  await storeRecords(database, journal);
  return database.runQuery((session) => listDueReadings(session, '2027-01-09', 2));
}

test.each([
  [{ reviewDate: '2027-01-09' }, 1],
  [{ reviewDate: '2026-06-01' }, 1],
  [{ reviewDate: '2027-01-09', outcome: ' \n' }, 1],
  [{ reviewDate: '2027-01-09', outcome: '\u00A0\u3000' }, 1],
  [{ reviewDate: '2027-01-09', outcome: 'It passed.' }, 0],
  [{ reviewDate: '2027-01-10' }, 0],
  [{ reviewDate: null }, 0],
])('counts %j as %s due on 9 January', async (fields, expectedCount) => {
  expect((await listDue([buildReading(fields)])).totalCount).toBe(expectedCount);
});

test('returns the latest dates up to the limit, with the total', async () => {
  const journal = ['2027-01-01', '2027-01-03', '2027-01-02'].map((reviewDate) => buildReading({ reviewDate }));

  expect(await listDue(journal)).toMatchObject({
    dueReadings: [{ reviewDate: '2027-01-03' }, { reviewDate: '2027-01-02' }],
    totalCount: 3,
  });
});
