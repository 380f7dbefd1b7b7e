/** Durations in milliseconds. */
export const durations = {
  coinFlight: 720,
  /** Between one coin's landing and the next. */
  coinStagger: 90,
  lineReveal: 280,
  /** How long the finished figure stays before its reading opens. */
  completedCastDelay: 1100,
} as const;
