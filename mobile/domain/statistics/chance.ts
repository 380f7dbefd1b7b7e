// With coins and with yarrow stalks alike, a line is yang with probability 1/2 and changing with probability 1/4.
// One model therefore serves a journal that mixes methods.
import { HEXAGRAMS } from '@/content/hexagrams';
import { LINE_COUNT } from '../lines';
import { calculateBinomialCdf, calculateMultinomialMaximumCdf, findQuantile } from './distributions';

const HEXAGRAM_PROBABILITY = 1 / HEXAGRAMS.length;
const CHANGING_LINE_PROBABILITY = 1 / 4;

/** The probability that a cast has at least one changing line. */
export const CHANGING_CAST_PROBABILITY = 1 - (1 - CHANGING_LINE_PROBABILITY) ** LINE_COUNT;

interface ExpectedCount {
  mean: number;
  /** The 5th percentile. */
  low: number;
  /** The 95th percentile. */
  high: number;
}

export function calculateExpectedHexagramCount(castCount: number): number {
  return castCount * HEXAGRAM_PROBABILITY;
}

export function calculateExpectedDistinctCount(castCount: number): number {
  return HEXAGRAMS.length * (1 - (1 - HEXAGRAM_PROBABILITY) ** castCount);
}

/** Returns how often one line position is expected to be changing. */
export function calculateExpectedLineCount(castCount: number): ExpectedCount {
  const cdf = calculateBinomialCdf(castCount, CHANGING_LINE_PROBABILITY);
  return {
    mean: castCount * CHANGING_LINE_PROBABILITY,
    low: findQuantile(cdf, 0.05),
    high: findQuantile(cdf, 0.95),
  };
}

/**
 * Describes the count of the most frequent hexagram, whichever it is, in `castCount` fair casts: its median, and the
 * probability that it is at least `observedCount`. Both parameters must be at least 1.
 */
export function calculateMaximumChance(
  castCount: number,
  observedCount: number,
): { median: number; tailProbability: number } {
  const cdf = calculateMultinomialMaximumCdf(castCount, HEXAGRAMS.length);
  return { median: findQuantile(cdf, 0.5), tailProbability: 1 - cdf[Math.min(observedCount, cdf.length) - 1] };
}
