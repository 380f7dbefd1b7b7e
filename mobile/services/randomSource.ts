import { getRandomValues, randomUUID } from 'expo-crypto';

export interface RandomSource {
  /** Returns a uniformly distributed integer from 0 to 255. */
  getByte(): number;
  createUuid(): string;
}

export const secureRandomSource: RandomSource = {
  // getRandomBytes is avoided because it can fall back to Math.random in development.
  getByte: () => getRandomValues(new Uint8Array(1))[0],
  createUuid: () => randomUUID(),
};
