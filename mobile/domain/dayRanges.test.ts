import { formatDayRange, getPdfRangeError, splitIntoPdfRanges } from './dayRanges';

test('fills each range up to 500 readings without dividing a day', () => {
  const dayCounts = [
    { day: '2027-01-01', readingCount: 300 },
    { day: '2027-01-03', readingCount: 200 },
    { day: '2027-01-07', readingCount: 1 },
    { day: '2027-01-09', readingCount: 500 },
  ];

  expect(splitIntoPdfRanges(dayCounts)).toEqual([
    { firstDay: '2027-01-01', lastDay: '2027-01-03', readingCount: 500 },
    { firstDay: '2027-01-07', lastDay: '2027-01-07', readingCount: 1 },
    { firstDay: '2027-01-09', lastDay: '2027-01-09', readingCount: 500 },
  ]);
});

test.each([
  ['2027-01-01', 500, null],
  ['2027-01-01', 501, 'That is more than 500 readings. Choose fewer days.'],
  ['2027-01-09', 501, null],
  ['2027-01-01', 0, 'There are no readings on these days.'],
  ['2027-01-10', 0, 'The first day is after the last day.'],
])('a range from %s to 2027-01-09 with %i readings has the error %s', (firstDay, readingCount, expected) => {
  expect(getPdfRangeError({ firstDay, lastDay: '2027-01-09', readingCount })).toBe(expected);
});

test('formats a range of one day as that day', () => {
  expect(formatDayRange({ firstDay: '2027-01-09', lastDay: '2027-01-09' })).toBe('9 Jan 2027');
});
