import { TEST_NOW } from '@/test/readings';
import { formatFullDate, formatRelativeDate, toReadingTime } from './dates';

test('shows a reading in the time zone where it was made', () => {
  expect(formatFullDate({ createdAt: '2026-06-03T06:30:00.000Z', utcOffsetMinutes: -420 })).toBe(
    'Tuesday 2 June 2026, 23:30',
  );
});

test('records the offset that applied on the given date', () => {
  expect(toReadingTime(new Date('2026-07-01T12:00:00Z')).utcOffsetMinutes).toBe(-240);
});

test.each([
  ['2027-01-09T05:00:00.000Z', 'Today, 0:00'],
  ['2027-01-09T04:59:00.000Z', 'Yesterday, 23:59'],
  ['2027-01-07T15:00:00.000Z', 'Thu 7 Jan'],
  ['2026-12-22T15:00:00.000Z', '22 Dec 2026'],
])('formats %s as "%s"', (createdAt, expectedText) => {
  expect(formatRelativeDate({ createdAt, utcOffsetMinutes: -300 }, TEST_NOW)).toBe(expectedText);
});
