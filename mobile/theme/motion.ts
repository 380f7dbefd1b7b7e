/** Durations in milliseconds. */
export const durations = {
  coinFlight: 720,
  /** Between one coin's landing and the next. */
  coinStagger: 90,
  lineReveal: 280,
  /** How long the finished figure stays before its reading opens. */
  completedCastDelay: 1100,
} as const;

/** Durations of the stalk animation's phases, in milliseconds. */
export const stalkDurations = {
  gather: 320,
  split: 380,
  /** One stalk's move to its final position. */
  sort: 420,
  /** Between the start of the first stalk's move and the start of the last one's. */
  sortStagger: 380,
} as const;
