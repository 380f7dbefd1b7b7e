import fc from 'fast-check';
import { buildReading, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { listDiaryPage } from './diary';

const JOURNAL = [
  buildReading({ id: '47', lines: '878778', topic: 'work', outcome: 'It passed.' }),
  buildReading({ id: '47.2', lines: '898778', topic: 'work', notes: 'The lease', outcome: ' \n' }),
  buildReading({ id: '47.2.5', lines: '898798', topic: 'feeling' }),
  buildReading({ id: '58>47', lines: '978778' }),
  buildReading({ id: '2.2.3', lines: '866888' }),
  buildReading({ id: 'integer', notes: 'Flat 470 went well' }),
  buildReading({ id: 'decimal', notes: 'A rate of 3.5, or 99 > 3. Last time I got 1>2 and 3→8.' }),
];

async function listMatchingIds(filter, journal = JOURNAL) {
  const database = await createTestDatabase();
  await storeRecords(database, journal);
  const page = await database.runQuery((session) => listDiaryPage(session, filter, null));
  return page.map((reading) => reading.id).sort((first, second) => first.localeCompare(second));
}

test.each([
  ['47', ['47', '47.2', '47.2.5', '58>47', 'integer']],
  ['47.2', ['47.2', '47.2.5']],
  ['47.5.2', ['47.2.5']],
  ['47.2,5', ['47.2.5']],
  ['47.1', []],
  ['47>16', ['47.2.5']],
  ['47 -> 16', ['47.2.5']],
  ['47  →  16', ['47.2.5']],
  ['16>47', []],
  ['2.2.3 > 46', ['2.2.3']],
  ['2.1 > 46', []],
  ['lease 47.2', ['47.2']],
  ['47 > 45 lease', ['47.2']],
  ['47 58', ['58>47']],
])('finds, for the notation "%s", %j', async (searchQuery, expectedIds) => {
  expect(await listMatchingIds({ searchQuery })).toEqual(expectedIds);
});

test.each([
  ['58.', ['58>47']],
  ['58 >', ['58>47']],
  ['47.5.', ['47.2.5']],
  ['47.5 > ', ['47.2.5']],
])('keeps the results while "%s" is unfinished', async (searchQuery, expectedIds) => {
  expect(await listMatchingIds({ searchQuery })).toEqual(expectedIds);
});

test.each([
  ['oppression', ['47', '47.2', '47.2.5', '58>47']],
  ['lease Oppression', ['47.2']],
  ['pushing upward', ['2.2.3']],
  ['The Joyous', ['58>47']],
  ['joyous', ['58>47']],
  ['duì', ['58>47']],
  ['兌', ['58>47']],
])('finds, for the name "%s", %j', async (searchQuery, expectedIds) => {
  expect(await listMatchingIds({ searchQuery })).toEqual(expectedIds);
});

test.each([
  ['470', ['integer']],
  ['well', ['integer']],
  ['3.5', ['decimal']],
  ['1>2', ['decimal']],
  ['3→8', ['decimal']],
  ['99 > 3', ['decimal']],
])('still finds "%s" in text', async (searchQuery, expectedIds) => {
  expect(await listMatchingIds({ searchQuery })).toEqual(expectedIds);
});

test('finds any note by its own text, whatever notation it resembles', async () => {
  const fragment = fc.constantFrom('4', '47', '2', '9', '.', ',', '>', '→', '-', ' ', 'well');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fragment, maxLength: 7 }), async (notes) => {
      expect(await listMatchingIds({ searchQuery: notes }, [buildReading({ id: 'note', notes })])).toEqual(['note']);
    }),
    { examples: [['4  >  2'], ['4.2.'], ['4→2']] },
  );
});

test('accepts a pasted query of 2,000 words', async () => {
  expect(await listMatchingIds({ searchQuery: 'lease '.repeat(2000) })).toEqual(['47.2']);
});

test('filters by topic', async () => {
  expect(await listMatchingIds({ topic: 'work' })).toEqual(['47', '47.2']);
});

test('treats a blank outcome as still awaited', async () => {
  expect(await listMatchingIds({ topic: 'work', isAwaitingOutcome: true })).toEqual(['47.2']);
});

test('ignores text when it filters by hexagramNumber', async () => {
  expect(await listMatchingIds({ hexagramNumber: 47 })).toEqual(['47', '47.2', '47.2.5', '58>47']);
});
