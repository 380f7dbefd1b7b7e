import { parse } from 'csv-parse/sync';
import type { Reading } from '@/domain/reading';
import { ignoreProgress } from '@/test/backups';
import { buildReading, storeRecords } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { buildCsv } from './csv';

async function exportCsv(readings: Reading[]) {
  const database = await createTestDatabase();
  await storeRecords(database, readings);
  return database.runQuery((session) => buildCsv(session, ignoreProgress));
}

async function exportRows(readings: Reading[]) {
  return parse(await exportCsv(readings), { bom: true, columns: true });
}

test('writes a byte order mark, the header and a row for each reading, oldest first', async () => {
  const csv = await exportCsv([
    buildReading({ question: 'Second?', lines: '787878', method: 'yarrow', status: 'draft' }),
    buildReading({
      question: 'First?',
      lines: '779777',
      createdAt: '2027-01-02T03:30:00.000Z',
      notes: 'Wait.',
      outcome: 'It held.',
    }),
  ]);

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFdate,question,method,lines,primary,resulting,changing,notes,outcome',
    '2027-01-01 22:30,First?,Three coins,7 7 9 7 7 7,1,10,3,Wait.,It held.',
    '2027-01-09 08:12,Second?,Yarrow stalks,7 8 7 8 7 8,63,,,,',
    '',
  ]);
});

test('an independent parser reads back quotes, commas, line breaks and non-ASCII text', async () => {
  expect(await exportRows([buildReading({ notes: 'Über 乾, "yes"\nand more' })])).toMatchObject([
    { notes: 'Über 乾, "yes"\nand more' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '- milk\n- tea'])(
  'marks %j as text with an apostrophe',
  async (notes) => {
    expect(await exportRows([buildReading({ notes })])).toMatchObject([{ notes: `'${notes}` }]);
  },
);

test('separates changing positions with a space', async () => {
  expect(await exportRows([buildReading({ lines: '797767' })])).toMatchObject([{ changing: '2 5' }]);
});

test('writes one header for a journal of several chunks', async () => {
  expect(await exportRows(Array.from({ length: 501 }, () => buildReading()))).toHaveLength(501);
});
