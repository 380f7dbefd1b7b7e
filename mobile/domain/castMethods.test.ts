import { countLineOutcomes } from './castMethods';

test('counts the 16 coin outcomes in the ratio 1:3:3:1', () => {
  expect(countLineOutcomes('app_coins')).toEqual({ 6: 2, 7: 6, 8: 6, 9: 2 });
});

test('counts the 16 yarrow outcomes in the ratio 1:5:7:3', () => {
  expect(countLineOutcomes('app_yarrow')).toEqual({ 6: 1, 7: 5, 8: 7, 9: 3 });
});
