import { searchHexagrams } from './hexagramSearch';

function searchNumbers(query: string) {
  return searchHexagrams(query).map((hexagram) => hexagram.number);
}

test.each([
  ['48', [48]],
  ['6', [6, 60, 61, 62, 63, 64]],
  ['well', [48]],
  [' The Well ', [48]],
  ['taming', [9, 26]],
  ['great p', [14, 28, 34]],
  ['jing', [48]],
  ['jǐng', [48]],
  ['da guo', [28]],
  ['daguo', [28]],
  ['lü', [10, 56]],
  ['lv', [10, 56]],
  ['井', [48]],
  ['濟', [63, 64]],
  ['归妹', [54]],
  ['65', []],
  ['zeppelin', []],
])('finds, for "%s", the hexagrams %j', (query, expectedNumbers) => {
  expect(searchNumbers(query)).toEqual(expectedNumbers);
});

test('ranks the typed tone above other tones', () => {
  expect(searchNumbers('qiān')).toEqual([15, 1]);
});

test('ranks a whole name above longer names', () => {
  expect(searchNumbers('li')).toEqual([30, 19, 36, 60]);
});

test('returns all 64 for an empty query', () => {
  expect(searchNumbers('')).toHaveLength(64);
});
