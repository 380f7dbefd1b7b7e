import { parseLines } from '@/test/readings';
import { describeFigure } from './hexagramLabels';
import { buildLines, getHexagram, resolveCast } from './hexagrams';

test.each([
  ['777777', 1, null, []],
  ['888888', 2, null, []],
  ['788878', 3, null, []],
  ['787878', 63, null, []],
  ['777778', 43, null, []],
  ['779777', 1, 10, [3]],
  ['777977', 1, 9, [4]],
  ['897799', 44, 62, [2, 5, 6]],
  ['798777', 10, 25, [2]],
  ['666666', 2, 1, [1, 2, 3, 4, 5, 6]],
])('resolves %s to hexagram %s changing to %s', (digits, primaryNumber, resultingNumber, changingPositions) => {
  expect(resolveCast(parseLines(digits))).toMatchObject({ primaryNumber, resultingNumber, changingPositions });
});

test('builds the lines of a hexagram with chosen positions changing', () => {
  expect(buildLines(getHexagram(3), [1, 4])).toEqual([9, 8, 8, 6, 7, 8]);
});

test('rejects a hexagram number out of range', () => {
  expect(() => getHexagram(65)).toThrow('hexagramNumber must be between 1 and 64, got 65');
});

test.each([
  ['777878', 'Hexagram 5, Waiting. Water over Heaven.'],
  ['779878', 'Hexagram 5, Waiting. Water over Heaven. Line 3 is changing.'],
  ['979876', 'Hexagram 5, Waiting. Water over Heaven. Lines 1, 3 and 6 are changing.'],
])('describes %s for screen readers', (digits, expectedLabel) => {
  expect(describeFigure(parseLines(digits))).toBe(expectedLabel);
});
