import { tossCoins } from './coins';
import type { LineValue } from './lines';
import { divideStalks } from './yarrow';

export const CAST_METHODS = ['app_coins', 'app_yarrow'] as const;

export type CastMethod = (typeof CAST_METHODS)[number];

/** Neither method reads more than the four low bits of its random byte. */
export const OUTCOME_COUNT = 16;

export function getLineValue(method: CastMethod, randomByte: number): LineValue {
  return (method === 'app_coins' ? tossCoins(randomByte) : divideStalks(randomByte)).lineValue;
}

/** Counts how many of the `OUTCOME_COUNT` equally likely outcomes give each line value. */
export function countLineOutcomes(method: CastMethod): Record<LineValue, number> {
  const counts = { 6: 0, 7: 0, 8: 0, 9: 0 };
  for (let outcome = 0; outcome < OUTCOME_COUNT; outcome += 1) counts[getLineValue(method, outcome)] += 1;
  return counts;
}
