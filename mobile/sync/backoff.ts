import type { RandomSource } from '@/services/randomSource';

const INITIAL_DELAY_MS = 1000;
const MAX_BASE_DELAY_MS = 30_000;

/** Doubles with each failure. Up to as much again is added at random, so that devices do not all retry at once. */
export function calculateRetryDelay(failureCount: number, randomSource: RandomSource): number {
  const baseDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_BASE_DELAY_MS);
  return baseDelayMs * (1 + randomSource.getByte() / 255);
}
