import { countCodePoints, sanitizeText } from './text';

test('counts a character outside the Basic Multilingual Plane once', () => {
  expect(countCodePoints('a𠮷乾')).toBe(3);
});

test('removes NUL and unpaired surrogates, and keeps surrogate pairs', () => {
  expect(sanitizeText('a\0b\uD83Dc\uDE00𠮷')).toBe('abc𠮷');
});
