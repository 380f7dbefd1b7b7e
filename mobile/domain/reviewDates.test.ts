import { TEST_NOW } from '@/test/readings';
import { formatReviewDate, listReviewPresets } from './reviewDates';

test('clamps a preset to the end of a shorter month', () => {
  expect(listReviewPresets(new Date('2027-01-31T15:00:00Z'))).toEqual([
    { label: 'In a week', reviewDate: '2027-02-07' },
    { label: 'In a month', reviewDate: '2027-02-28' },
    { label: 'In three months', reviewDate: '2027-04-30' },
  ]);
});

test.each([
  ['2027-02-09', 'Tue 9 Feb'],
  ['2028-01-01', '1 Jan 2028'],
])('formats %s as "%s"', (reviewDate, expectedText) => {
  expect(formatReviewDate(reviewDate, TEST_NOW)).toBe(expectedText);
});
