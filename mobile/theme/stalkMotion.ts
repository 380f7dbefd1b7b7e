/** Durations of the stalk animation's phases, in milliseconds. */
export const stalkDurations = {
  gather: 320,
  split: 380,
  /** One stalk's move to its final position. */
  sort: 420,
  /** Between the start of the first stalk's move and the start of the last one's. */
  sortStagger: 380,
} as const;
