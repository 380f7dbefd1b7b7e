// With coins and with yarrow stalks alike, a line is yang with probability 1/2 and changing with probability 1/4.
// One model therefore serves a journal that mixes methods.
import { HEXAGRAMS } from '@/content/hexagrams';
import { LINE_COUNT } from '../lines';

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

/** Returns P(X ≤ k) at index k, for X ~ Binomial(`trialCount`, `probability`). */
function calculateBinomialCdf(trialCount: number, probability: number): number[] {
  const logOdds = Math.log(probability / (1 - probability));
  // P(X = 0) underflows for a large `trialCount`, so the recurrence uses logarithms.
  let logMass = trialCount * Math.log(1 - probability);
  const cdf = [Math.exp(logMass)];
  for (let count = 1; count <= trialCount; count += 1) {
    logMass += logOdds + Math.log((trialCount - count + 1) / count);
    cdf.push(Math.min(1, cdf[count - 1] + Math.exp(logMass)));
  }
  return cdf;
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
    low: cdf.findIndex((probability) => probability >= 0.05),
    high: cdf.findIndex((probability) => probability >= 0.95),
  };
}

/**
 * Describes the count of the most frequent hexagram, whichever it is, in `castCount` fair casts: its median, and the
 * probability that it is at least `observedCount` (1 or more). The 64 counts are treated as independent, an
 * approximation that is closest where `tailProbability` is small.
 */
export function estimateMaximumCount(
  castCount: number,
  observedCount: number,
): { median: number; tailProbability: number } {
  const cdf = calculateBinomialCdf(castCount, HEXAGRAM_PROBABILITY).map(
    (probability) => probability ** HEXAGRAMS.length,
  );
  return { median: cdf.findIndex((probability) => probability >= 0.5), tailProbability: 1 - cdf[observedCount - 1] };
}
