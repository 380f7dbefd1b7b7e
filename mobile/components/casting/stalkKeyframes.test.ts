import { divideStalks } from '@/domain/yarrow';
import { createStalkKeyframes, DIVISION_DURATION_MS, interpolatePose } from './stalkKeyframes';

function getPoses(randomBytes: number[], time: number) {
  return createStalkKeyframes(randomBytes.map(divideStalks)).map((keyframes) => {
    const { x, y, degrees } = interpolatePose(keyframes, time);
    return { x, y, degrees };
  });
}

test.each([
  [6, 24, 0b0000],
  [9, 36, 0b1111],
])('ends a line of value %i with %i upright stalks', (_lineValue, expectedCount, randomByte) => {
  const poses = getPoses([randomByte], DIVISION_DURATION_MS);

  expect(poses.filter(({ degrees }) => degrees < 45)).toHaveLength(expectedCount);
});

test('starts a division where the previous one ended', () => {
  expect(getPoses([0b0000, 0b1111], 0)).toEqual(getPoses([0b0000], DIVISION_DURATION_MS));
});
