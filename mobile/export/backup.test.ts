import fc from 'fast-check';
import { resolveCast } from '@/domain/hexagrams';
import { LINE_VALUES } from '@/domain/lines';
import { METHODS, TOPICS } from '@/domain/reading';
import { sanitizeText } from '@/domain/text';
import { exportBackupText, formatBackup, importBackupText } from '@/test/backups';
import { buildReading, editReading, listStoredReadings, storeRecords, TEST_NOW } from '@/test/readings';
import { createTestDatabase } from '@/test/sqlJsExecutor';
import { buildBackup } from './backup';

const PROPERTY_OPTIONS = { seed: 64, numRuns: 60 };

const textArbitrary = fc
  .oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }), fc.json({ maxDepth: 1 }))
  .map(sanitizeText);
const timestampArbitrary = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const linesArbitrary = fc.array(fc.constantFrom(...LINE_VALUES), { minLength: 6, maxLength: 6 });
const interpretationArbitrary = fc.record({
  id: fc.uuid(),
  readingId: fc.uuid(),
  kind: fc.constantFrom('custom', 'followups'),
  text: textArbitrary,
  lines: linesArbitrary,
  createdAt: timestampArbitrary,
});
const readingArbitrary = fc
  .record({
    id: fc.uuid(),
    question: textArbitrary.map((text) => `${text}?`),
    topic: fc.constantFrom(null, ...TOPICS),
    method: fc.constantFrom(...METHODS),
    createdAt: timestampArbitrary,
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    lines: linesArbitrary,
    status: fc.constantFrom('draft', 'saved'),
    notes: textArbitrary,
    outcome: textArbitrary,
    reviewDate: fc.option(timestampArbitrary.map((timestamp) => timestamp.slice(0, 10))),
    parentReadingId: fc.option(fc.uuid()),
    interpretations: fc.uniqueArray(interpretationArbitrary, { selector: ({ kind }) => kind, maxLength: 2 }),
    updatedAt: timestampArbitrary,
    versions: fc.record({ notes: fc.dictionary(fc.uuid(), fc.integer({ min: 1 }), { minKeys: 1 }) }),
  })
  .map((fields) => ({ ...fields, ...resolveCast(fields.lines), deletedAt: null }));

test('a backup restores every field of every reading', async () => {
  const journalArbitrary = fc.uniqueArray(readingArbitrary, { selector: ({ id }) => id });

  await fc.assert(
    fc.asyncProperty(journalArbitrary, fc.constantFrom('merge', 'replace'), async (readings, mode) => {
      const [source, target] = [await createTestDatabase(), await createTestDatabase()];
      await storeRecords(source, readings);

      await importBackupText(target, await exportBackupText(source), mode);

      const expected = readings.map((reading) => ({
        ...reading,
        versions: { ...reading.versions, created: { import: 1 } },
      }));
      expect(new Set(await listStoredReadings(target))).toEqual(new Set(expected));
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging a backup never drops a concurrently typed line', async () => {
  const original = buildReading({ notes: 'Before either edit.' });
  const editsArbitrary = fc.array(
    fc.record({ field: fc.constantFrom('notes', 'outcome'), line: fc.lorem(), time: timestampArbitrary }),
  );

  await fc.assert(
    fc.asyncProperty(editsArbitrary, editsArbitrary, async (journalEdits, backupEdits) => {
      const [journalReading, backupReading] = [journalEdits, backupEdits].map((edits, deviceIndex) =>
        edits.reduce(
          (reading, { field, line, time }, editIndex) =>
            editReading(reading, { [field]: `${reading[field]}\n${line}` }, `edit-${deviceIndex}-${editIndex}`, time),
          original,
        ),
      );
      const database = await createTestDatabase();
      await storeRecords(database, [journalReading]);

      await importBackupText(database, formatBackup([backupReading]));

      const [merged] = await listStoredReadings(database);
      for (const { field, line } of [...journalEdits, ...backupEdits])
        expect(merged[field].split('\n')).toContain(line);
    }),
    PROPERTY_OPTIONS,
  );
});

test('holds the header and the readings, and nothing that is local to the device', async () => {
  const database = await createTestDatabase();
  const reading = buildReading({ status: 'draft' });
  await storeRecords(database, [reading]);

  expect(JSON.parse(await exportBackupText(database))).toEqual({
    format: 'sixfold-backup',
    version: 1,
    exportedAt: '2027-01-09T15:00:00.000Z',
    readings: [reading],
  });
});

describe('with 1,250 readings that share one timestamp', () => {
  async function exportLargeJournal() {
    const database = await createTestDatabase();
    await storeRecords(
      database,
      Array.from({ length: 1250 }, () => buildReading()),
    );
    const onProgress = jest.fn();
    const text = await database.runQuery((session) => buildBackup(session, TEST_NOW, onProgress));
    return { readings: JSON.parse(text).readings, fractions: onProgress.mock.calls.flat() };
  }

  test('exports each of them', async () => {
    const { readings } = await exportLargeJournal();

    expect(new Set(readings.map(({ id }) => id)).size).toBe(1250);
  });

  test('reports progress after each chunk', async () => {
    expect((await exportLargeJournal()).fractions).toEqual([0.4, 0.8, 1]);
  });
});
