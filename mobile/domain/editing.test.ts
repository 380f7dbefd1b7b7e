import { buildReading, editReading, parseLines, TEST_NOW } from '@/test/readings';
import { createTombstone } from './editing';

const reading = buildReading({ id: 'first', createdAt: '2027-01-09T13:00:00.000Z' });

test('records an edit only under the fields that changed', () => {
  expect(editReading(reading, { notes: 'New', outcome: '' }, 'a').versions).toEqual({
    created: { creation: 1 },
    notes: { a: 1 },
  });
});

test('adds no version entry for a change of status', () => {
  expect(editReading(reading, { status: 'draft' }, 'a').versions).toEqual({ created: { creation: 1 } });
});

test('advances updatedAt when the clock is behind', () => {
  expect(editReading(reading, { notes: 'New' }, 'a', '2020-01-01T00:00:00Z').updatedAt).toBe(
    '2027-01-09T13:00:00.001Z',
  );
});

test('derives the hexagram numbers from edited lines', () => {
  expect(editReading(reading, { lines: parseLines('779777') }, 'a')).toMatchObject({
    primaryNumber: 1,
    resultingNumber: 10,
  });
});

test('keeps no content in a tombstone', () => {
  expect(createTombstone(editReading(reading, { notes: 'Private' }, 'a', '2027-01-09T14:00:00Z'), TEST_NOW)).toEqual({
    id: 'first',
    updatedAt: '2027-01-09T15:00:00.000Z',
    deletedAt: '2027-01-09T15:00:00.000Z',
    versions: { deleted: { creation: 1, a: 1 } },
  });
});
