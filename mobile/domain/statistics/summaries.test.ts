import { buildWeekdayPoints } from './chartData';
import {
  describeChangingChance,
  describeHexagramChance,
  describeMaximumChance,
  describePeaks,
  formatShare,
} from './summaries';

test.each([
  [0, '0%'],
  [0.001, '1%'],
  [0.425, '43%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats a share of %f as %s', (share, expectedText) => {
  expect(formatShare(share)).toBe(expectedText);
});

test.each([
  [[1, 0, 0, 0, 0, 0, 2], 'Sunday is your fullest day'],
  [[2, 1, 0, 0, 0, 0, 2], 'Monday and Sunday are your fullest days'],
  [[1, 1, 1, 0, 0, 0, 0], 'No single day stands out'],
  [[0, 0, 0, 0, 0, 0, 0], 'No single day stands out'],
])('summarizes the weekday counts %j as "%s"', (weekdayCounts, expectedText) => {
  expect(describePeaks(buildWeekdayPoints(weekdayCounts), 'fullest', 'day')).toBe(expectedText);
});

test.each([
  [30, 'Too few readings yet for each to come up once'],
  [128, 'Chance alone would give each about 2'],
])('describes the expected count of a hexagram in %i casts', (castCount, expectedText) => {
  expect(describeHexagramChance(castCount)).toBe(expectedText);
});

test.each([
  [3, 1, 'usually repeats no hexagram. None of yours has repeated yet.'],
  [20, 2, 'usually brings some hexagram up twice. Most journals of this size would reach your 2.'],
  [30, 3, 'usually brings some hexagram up about 3 times. Most journals of this size would reach your 3.'],
  [110, 8, 'About 1 in 40 journals of this size would reach your 8.'],
  [200, 200, 'Fewer than 1 in 1,000 journals of this size would reach your 200.'],
])('compares %i casts whose maximum is %i with chance', (castCount, observedCount, expectedText) => {
  expect(describeMaximumChance(castCount, observedCount)).toContain(expectedText);
});

test('compares the share with changing lines with chance', () => {
  expect(describeChangingChance(4, 3)).toBe('In 75% of readings; chance gives 82%');
});
