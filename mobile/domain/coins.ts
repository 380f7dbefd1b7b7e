import type { LineValue } from './lines';

export const HEADS = 3;
export const TAILS = 2;

export type CoinValue = typeof HEADS | typeof TAILS;

export interface CoinToss {
  coins: CoinValue[];
  lineValue: LineValue;
}

/** Maps the three low bits of a uniformly random byte to three coins. */
export function tossCoins(randomByte: number): CoinToss {
  const bits = [0, 1, 2].map((bitIndex) => (randomByte >> bitIndex) & 1);
  const coins = bits.map((bit) => (bit === 1 ? HEADS : TAILS));
  return { coins, lineValue: (coins[0] + coins[1] + coins[2]) as LineValue };
}
