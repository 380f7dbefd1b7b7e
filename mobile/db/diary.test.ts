import { buildReading, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { listDiaryPage } from './diary';

async function searchReading(fields, searchQuery) {
  const database = await createTestDatabase();
  await storeRecords(database, [buildReading(fields)]);
  return database.runQuery((session) => listDiaryPage(session, { searchQuery }, null));
}

test.each([
  ['тест', { question: 'Тест' }],
  ['medico', { notes: 'médico' }],
  ['工作', { question: '我想换工作吗' }],
  ["don't", { outcome: 'I don’t know' }],
  ['strasse', { notes: 'Straße' }],
  ['100%', { notes: '100% sure' }],
  ['a_b', { notes: 'a_b' }],
  ['"', { notes: 'She said "no"' }],
  ['lease studio', { question: 'The studio?', notes: 'A long lease' }],
])('finds %s in %j', async (searchQuery, fields) => {
  expect(await searchReading(fields, searchQuery)).toHaveLength(1);
});

test.each([
  ['100%', { notes: '100 days' }],
  ['a_b', { notes: 'axb' }],
  ['"', { notes: 'No quotation' }],
  ['lease studio', { notes: 'A long lease' }],
])('does not find %s in %j', async (searchQuery, fields) => {
  expect(await searchReading(fields, searchQuery)).toEqual([]);
});

test('pages through readings with the same timestamp without a gap or a repeat', async () => {
  const database = await createTestDatabase();
  await storeRecords(
    database,
    Array.from({ length: 45 }, () => buildReading()),
  );

  const firstPage = await database.runQuery((session) => listDiaryPage(session, { searchQuery: '' }, null));
  const secondPage = await database.runQuery((session) =>
    listDiaryPage(session, { searchQuery: '' }, firstPage.at(-1)),
  );

  expect(secondPage).toHaveLength(15);
  expect(new Set([...firstPage, ...secondPage].map((reading) => reading.id)).size).toBe(45);
});
