import { HEXAGRAMS } from '@/content/hexagrams';
import { buildLines } from './hexagrams';
import { listHexagramsByTrigrams, TRIGRAMS } from './trigrams';

test('has the lines of both trigrams of every hexagram', () => {
  const stackedLines = HEXAGRAMS.map(({ lowerTrigram, upperTrigram }) => [
    ...TRIGRAMS[lowerTrigram].lines,
    ...TRIGRAMS[upperTrigram].lines,
  ]);

  expect(stackedLines).toEqual(HEXAGRAMS.map((hexagram) => buildLines(hexagram)));
});

test.each([
  ['water', 'wind', [48]],
  ['heaven', null, [1, 25, 6, 33, 12, 44, 13, 10]],
  [null, 'heaven', [1, 34, 5, 26, 11, 9, 14, 43]],
])('lists %s over %s', (upperTrigram, lowerTrigram, expectedNumbers) => {
  expect(listHexagramsByTrigrams({ upperTrigram, lowerTrigram }).map(({ number }) => number)).toEqual(expectedNumbers);
});

test('lists all 64 when no trigram is chosen', () => {
  expect(new Set(listHexagramsByTrigrams({ upperTrigram: null, lowerTrigram: null })).size).toBe(64);
});
