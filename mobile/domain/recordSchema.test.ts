import { buildReading } from '@/test/readings';
import { recordSchema } from './recordSchema';

const reading = buildReading({ id: 'a' });
const interpretation = {
  id: 'i',
  readingId: 'a',
  kind: 'custom',
  text: 'Wait.',
  lines: reading.lines,
  createdAt: reading.createdAt,
};

test('gives the optional fields their defaults', () => {
  const { utcOffsetMinutes, reviewDate, parentReadingId, interpretations, deletedAt, versions, ...requiredFields } =
    reading;

  expect(recordSchema.parse(requiredFields)).toEqual({
    ...requiredFields,
    utcOffsetMinutes: 0,
    reviewDate: null,
    parentReadingId: null,
    interpretations: [],
    deletedAt: null,
    versions: {},
  });
});

test('drops unknown keys', () => {
  expect(recordSchema.parse({ ...reading, syncState: 'synced' })).toEqual(reading);
});

test('drops the content of a deleted reading', () => {
  expect(recordSchema.parse({ ...reading, deletedAt: '2027-01-10T00:00:00Z' })).toEqual({
    id: 'a',
    updatedAt: '2027-01-09T13:12:00.000Z',
    deletedAt: '2027-01-10T00:00:00.000Z',
    versions: { created: { creation: 1 } },
  });
});

test.each([
  ['2027-01-09T08:12:00+01:00', '2027-01-09T07:12:00.000Z'],
  ['2027-01-09T07:12:00.120999Z', '2027-01-09T07:12:00.120Z'],
])('normalizes the timestamp %s to %s', (createdAt, expected) => {
  expect(recordSchema.parse({ ...reading, createdAt })).toMatchObject({ createdAt: expected });
});

test('counts the length of a question in code points', () => {
  expect(recordSchema.safeParse({ ...reading, question: '𠮷'.repeat(500) }).success).toBe(true);
});

test.each([
  ['an id with a slash', { id: 'a/b' }],
  ['an id of 65 characters', { id: 'a'.repeat(65) }],
  ['an empty question', { question: '' }],
  ['a question of 501 characters', { question: 'a'.repeat(501) }],
  ['notes of 1,000,001 characters', { notes: 'a'.repeat(1_000_001) }],
  ['NUL', { notes: 'a\0' }],
  ['an unpaired surrogate', { outcome: '\uD83D' }],
  ['five lines', { lines: [7, 7, 7, 7, 7] }],
  ['a resulting number that contradicts the lines', { resultingNumber: null }],
  ['changing positions that contradict the lines', { changingPositions: [2] }],
  ['a timestamp that is not a date', { createdAt: 'yesterday' }],
  ['a timestamp without an offset', { createdAt: '2027-01-09T07:12:00' }],
  ['a timestamp that is before 1900 in UTC', { createdAt: '1900-01-01T00:30:00+01:00' }],
  ['a timestamp after 2999', { updatedAt: '3000-01-01T00:00:00Z' }],
  ['30 February', { reviewDate: '2027-02-30' }],
  ['an offset of a whole day', { utcOffsetMinutes: 1440 }],
  ['an unknown version key', { versions: { colour: { a: 1 } } }],
  ['a save number of 0', { versions: { notes: { a: 0 } } }],
  ['two interpretations of one kind', { interpretations: [interpretation, interpretation] }],
  ['an interpretation of 20,001 characters', { interpretations: [{ ...interpretation, text: 'a'.repeat(20_001) }] }],
])('rejects %s', (_description, overrides) => {
  expect(recordSchema.safeParse({ ...reading, ...overrides }).success).toBe(false);
});
