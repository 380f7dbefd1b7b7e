import { buildReading, editReading, parseLines } from '@/test/readings';
import { createTombstone } from './editing';
import { mergeReadings } from './merge';

const EARLIER = '2027-01-10T09:00:00.000Z';
const LATER = '2027-01-10T10:00:00.000Z';
const base = buildReading({ notes: 'Shared' });

test('keeps concurrent edits to different fields', () => {
  const merged = mergeReadings(
    editReading(base, { question: 'Corrected?' }, 'a', EARLIER),
    editReading(base, { outcome: 'Fine' }, 'b', LATER),
  );

  expect(merged).toMatchObject({ question: 'Corrected?', outcome: 'Fine' });
});

test('appends the lines that a concurrent edit of the notes lacks', () => {
  const merged = mergeReadings(
    editReading(base, { notes: 'Shared\nFrom A' }, 'a', EARLIER),
    editReading(base, { notes: 'Shared\nFrom B' }, 'b', LATER),
  );

  expect(merged.notes).toBe('Shared\nFrom B\n\nAlso written on another device\nFrom A');
});

test('does not restore text that a later edit removed', () => {
  const written = editReading(base, { notes: 'Shared\nMistake' }, 'a', EARLIER);

  expect(mergeReadings(written, editReading(written, { notes: 'Shared' }, 'b', LATER)).notes).toBe('Shared');
});

test('takes the later of two concurrent topics', () => {
  expect(
    mergeReadings(
      editReading(base, { topic: 'work' }, 'a', LATER),
      editReading(base, { topic: 'feeling' }, 'b', EARLIER),
    ).topic,
  ).toBe('work');
});

test('moves the hexagram numbers together with the lines', () => {
  const merged = mergeReadings(
    editReading(base, { lines: parseLines('888888') }, 'a', EARLIER),
    editReading(base, { notes: 'B' }, 'b', LATER),
  );

  expect(merged).toMatchObject({ primaryNumber: 2, resultingNumber: null, changingPositions: [] });
});

test('breaks a tie the same way in either argument order', () => {
  const first = editReading(base, { notes: 'A' }, 'a', LATER);
  const second = editReading(base, { notes: 'B' }, 'b', LATER);

  expect(mergeReadings(first, second)).toEqual(mergeReadings(second, first));
});

test('prefers saved to a later draft', () => {
  expect(mergeReadings(base, { ...base, status: 'draft', updatedAt: LATER }).status).toBe('saved');
});

test('keeps the newest interpretation of a kind', () => {
  const interpretation = { id: 'i', readingId: base.id, kind: 'custom', lines: base.lines };
  const merged = mergeReadings(
    { ...base, interpretations: [{ ...interpretation, text: 'New', createdAt: LATER }] },
    { ...base, interpretations: [{ ...interpretation, text: 'Old', createdAt: EARLIER }], updatedAt: LATER },
  );

  expect(merged.interpretations).toMatchObject([{ text: 'New' }]);
});

test('keeps a deletion that saw every edit, whatever the clocks say', () => {
  expect(mergeReadings(createTombstone(base, new Date(EARLIER)), { ...base, updatedAt: LATER }).deletedAt).toBe(
    EARLIER,
  );
});

test('keeps an edit that the deleting device never saw', () => {
  const merged = mergeReadings(
    createTombstone(base, new Date(LATER)),
    editReading(base, { notes: 'Unseen' }, 'a', EARLIER),
  );

  expect(merged).toMatchObject({ deletedAt: null, notes: 'Unseen' });
});
