import { HEXAGRAMS } from '@/content/hexagrams';
import { parseLines } from '@/test/readings';
import { getRelatedHexagrams } from './hexagramRelations';
import { getHexagramByLines } from './hexagrams';

/** The related number of each hexagram, in King Wen order. */
const EXPECTED_NUMBERS = {
  nuclear: [
    1, 2, 23, 24, 38, 37, 24, 23, 38, 37, 54, 53, 44, 43, 40, 39, 53, 54, 24, 23, 39, 40, 2, 2, 53, 54, 2, 1, 27, 28,
    44, 43, 44, 43, 39, 40, 64, 63, 64, 63, 24, 23, 1, 1, 53, 54, 37, 38, 44, 43, 39, 40, 64, 63, 28, 28, 38, 37, 27,
    27, 27, 28, 64, 63,
  ],
  inverse: [
    1, 2, 4, 3, 6, 5, 8, 7, 10, 9, 12, 11, 14, 13, 16, 15, 18, 17, 20, 19, 22, 21, 24, 23, 26, 25, 27, 28, 29, 30, 32,
    31, 34, 33, 36, 35, 38, 37, 40, 39, 42, 41, 44, 43, 46, 45, 48, 47, 50, 49, 52, 51, 54, 53, 56, 55, 58, 57, 60, 59,
    61, 62, 64, 63,
  ],
  opposite: [
    2, 1, 50, 49, 35, 36, 13, 14, 16, 15, 12, 11, 7, 8, 10, 9, 18, 17, 33, 34, 48, 47, 43, 44, 46, 45, 28, 27, 30, 29,
    41, 42, 19, 20, 5, 6, 40, 39, 38, 37, 31, 32, 23, 24, 26, 25, 22, 21, 4, 3, 57, 58, 54, 53, 59, 60, 51, 52, 55, 56,
    62, 61, 64, 63,
  ],
};

test.each(Object.entries(EXPECTED_NUMBERS))('finds the %s of all 64 hexagrams', (relation, expectedNumbers) => {
  expect(HEXAGRAMS.map((hexagram) => getRelatedHexagrams(hexagram)[relation].number)).toEqual(expectedNumbers);
});

test('gives 798777 the nuclear hexagram 37', () => {
  expect(getRelatedHexagrams(getHexagramByLines(parseLines('798777'))).nuclear.number).toBe(37);
});
