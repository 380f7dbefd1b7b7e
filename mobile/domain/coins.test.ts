import { tossCoins } from './coins';

test('gives 6, 7, 8 and 9 in the ratio 1:3:3:1 over all bytes', () => {
  const counts = { 6: 0, 7: 0, 8: 0, 9: 0 };
  for (let byte = 0; byte < 256; byte += 1) counts[tossCoins(byte).lineValue] += 1;

  expect(counts).toEqual({ 6: 32, 7: 96, 8: 96, 9: 32 });
});

test('sums heads as 3 and tails as 2', () => {
  expect(tossCoins(0b101)).toEqual({ coins: [3, 2, 3], lineValue: 8 });
});
