import { calculateExpectedDistinctCount, calculateExpectedLineCount, calculateMaximumChance } from './chance';

// The expected values are exact multinomial probabilities.
test.each([
  [3, 2, 0.04639],
  [30, 3, 0.5498],
  [30, 5, 0.006122],
  [110, 8, 0.02251],
  [128, 7, 0.2403],
])('in %i casts a maximum of at least %i has a probability of %f', (castCount, observedCount, expected) => {
  const { tailProbability } = calculateMaximumChance(castCount, observedCount);

  expect(Number(tailProbability.toPrecision(4))).toBe(expected);
});

test.each([
  [3, 1],
  [30, 3],
  [110, 5],
  [10_000, 186],
])('in %i casts the most frequent hexagram has a median count of %i', (castCount, expectedMedian) => {
  expect(calculateMaximumChance(castCount, 1).median).toBe(expectedMedian);
});

test('64 casts give about 41 distinct hexagrams', () => {
  expect(calculateExpectedDistinctCount(64)).toBeCloseTo(40.64);
});

test.each([
  [100, { mean: 25, low: 18, high: 32 }],
  [10_000, { mean: 2500, low: 2429, high: 2571 }],
])('in %i casts a line is expected to change %j times', (castCount, expectedCount) => {
  expect(calculateExpectedLineCount(castCount)).toEqual(expectedCount);
});
