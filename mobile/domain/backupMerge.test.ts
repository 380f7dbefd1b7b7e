import { buildReading, editReading, TEST_NOW } from '@/test/readings';
import { mergeBackupReading, type ImportMode } from './backupMerge';
import { createTombstone } from './editing';
import { mergeReadings } from './merge';
import type { Reading, ReadingRecord } from './reading';

const original = buildReading({ notes: 'First thought.' });
const edited = editReading(original, { notes: 'Second thought.' }, 'phone', '2027-01-09T14:00:00.000Z');

function importReading(backupReading: Reading, storedRecord: ReadingRecord | undefined, mode: ImportMode = 'merge') {
  return mergeBackupReading(backupReading, storedRecord, {
    mode,
    entry: { editId: 'import', saveNumber: 1 },
    now: TEST_NOW,
  });
}

describe('merge', () => {
  test('keeps an edit made after the backup', () => {
    expect(importReading(original, edited)).toMatchObject({ notes: 'Second thought.' });
  });

  test('takes an edit that only the backup has', () => {
    expect(importReading(edited, original)).toMatchObject({ notes: 'Second thought.' });
  });

  test('restores a deleted reading', () => {
    expect(importReading(original, createTombstone(edited, TEST_NOW))).toMatchObject({
      deletedAt: null,
      notes: 'First thought.',
    });
  });

  test('survives an earlier deletion that syncs after the import', () => {
    const imported = importReading(original, original);

    expect(mergeReadings(imported, createTombstone(original, TEST_NOW)).deletedAt).toBeNull();
  });

  test('advances updatedAt beyond the stored record, so that the server accepts the result', () => {
    expect(importReading(original, createTombstone(original, TEST_NOW)).updatedAt).toBe('2027-01-09T15:00:00.001Z');
  });

  test.each([
    ['newer', '2027-01-09T14:30:00.000Z', 'From elsewhere.'],
    ['older', '2027-01-09T13:30:00.000Z', 'Second thought.'],
  ])('decides by updatedAt when a reading without versions is %s', (_age, updatedAt, expectedNotes) => {
    const backupReading = { ...original, notes: 'From elsewhere.', updatedAt, versions: {} };

    expect(importReading(backupReading, edited)).toMatchObject({ notes: expectedNotes });
  });
});

describe('replace', () => {
  test('overwrites an edit made after the backup', () => {
    expect(importReading(original, edited, 'replace')).toMatchObject({ notes: 'First thought.' });
  });

  test('records an edit only under the fields that differ', () => {
    expect(importReading(original, edited, 'replace').versions).toEqual({
      created: { creation: 1, import: 1 },
      notes: { phone: 1, import: 1 },
    });
  });

  test('also wins on a device that has the overwritten edit', () => {
    expect(mergeReadings(edited, importReading(original, edited, 'replace'))).toMatchObject({
      notes: 'First thought.',
    });
  });
});
