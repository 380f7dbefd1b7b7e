import type { LineValue } from './lines';

export const STALK_COUNT = 49;
export const STALKS_PER_GROUP = 4;

export interface StalkDivision {
  /** How many stalks each of the three rounds sets aside. */
  removedCounts: number[];
  /** The number of groups of four that remain. */
  lineValue: LineValue;
}

/**
 * Maps the four low bits of a uniformly random byte to the three rounds of the yarrow procedure. The remainders are
 * drawn directly, because a uniformly random split of the stalks would not give the traditional 1:5:7:3.
 */
export function divideStalks(randomByte: number): StalkDivision {
  const removedCounts = [
    (randomByte & 0b0011) === 0 ? 9 : 5,
    (randomByte & 0b0100) === 0 ? 8 : 4,
    (randomByte & 0b1000) === 0 ? 8 : 4,
  ];
  const remainingCount = removedCounts.reduce((count, removedCount) => count - removedCount, STALK_COUNT);
  return { removedCounts, lineValue: (remainingCount / STALKS_PER_GROUP) as LineValue };
}
