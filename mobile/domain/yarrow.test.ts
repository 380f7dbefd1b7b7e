import { divideStalks } from './yarrow';

test('gives 6, 7, 8 and 9 in the ratio 1:5:7:3 over all bytes', () => {
  const counts = { 6: 0, 7: 0, 8: 0, 9: 0 };
  for (let byte = 0; byte < 256; byte += 1) counts[divideStalks(byte).lineValue] += 1;

  expect(counts).toEqual({ 6: 16, 7: 80, 8: 112, 9: 48 });
});

test.each([
  [0b0000, [9, 8, 8], 6],
  [0b0001, [5, 8, 8], 7],
  [0b1100, [9, 4, 4], 8],
  [0b1111, [5, 4, 4], 9],
])('byte %i sets aside %j, which leaves %i groups of four', (randomByte, removedCounts, lineValue) => {
  expect(divideStalks(randomByte)).toEqual({ removedCounts, lineValue });
});
