// A `cdf` is an array that holds P(X ≤ k) at index k.

/** Higher frequencies add a negligible amount in `calculateMultinomialMaximumCdf`. */
const MAX_FREQUENCY = 16;

export function findQuantile(cdf: number[], probability: number): number {
  return cdf.findIndex((cumulativeProbability) => cumulativeProbability >= probability);
}

export function calculateBinomialCdf(trialCount: number, probability: number): number[] {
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

/** Returns P(X = k) at index k, up to a k beyond which the remaining mass is negligible. */
function calculatePoissonPmf(mean: number): number[] {
  const maxCount = mean + 10 * Math.sqrt(mean) + 10;
  const logMasses = [-mean];
  for (let count = 1; count <= maxCount; count += 1) logMasses.push(logMasses[count - 1] + Math.log(mean / count));
  return logMasses.map(Math.exp);
}

/**
 * Returns the `cdf` of the highest count among `categoryCount` equally likely categories. It ends where it reaches 1.
 *
 * Multinomial counts are independent Poisson counts, conditioned on summing to `trialCount`. P(maximum ≤ k) is
 * therefore proportional to the probability that Poisson counts truncated at k have that sum. An inverse discrete
 * Fourier transform gives that probability without a convolution, whose cost is quadratic in `trialCount`.
 */
export function calculateMultinomialMaximumCdf(trialCount: number, categoryCount: number): number[] {
  const pmf = calculatePoissonPmf(trialCount / categoryCount);
  // Eight standard deviations of the sum make aliasing negligible.
  const transformLength = Math.max(2 * MAX_FREQUENCY + 1, Math.ceil(8 * Math.sqrt(trialCount)));
  const weights = pmf.map(() => 0);
  for (let frequency = -MAX_FREQUENCY; frequency <= MAX_FREQUENCY; frequency += 1) {
    const angle = (2 * Math.PI * frequency) / transformLength;
    // The transform of one Poisson count truncated at `count`. Its `categoryCount`th power is that of the sum.
    let real = 0;
    let imaginary = 0;
    for (const [count, mass] of pmf.entries()) {
      real += mass * Math.cos(angle * count);
      imaginary += mass * Math.sin(angle * count);
      const phase = categoryCount * Math.atan2(imaginary, real) - angle * trialCount;
      weights[count] += Math.hypot(real, imaginary) ** categoryCount * Math.cos(phase);
    }
  }
  return weights.map((weight) => weight / weights[weights.length - 1]);
}
