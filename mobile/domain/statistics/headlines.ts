// `readingDays` holds the distinct epoch days that have a reading, in ascending order.
import { daysInWeek } from 'date-fns/constants';

export interface Headlines {
  /** Readings per week, rounded to one decimal place. */
  pace: number;
  bestStreak: number;
  currentStreak: number;
  longestPause: number;
  lastReading: { epochDay: number; daysAgo: number } | null;
}

function calculatePace(readingCount: number, elapsedDays: number): number {
  // Dividing last keeps a value such as 1.15 from rounding down through floating-point error.
  return Math.round((10 * readingCount * daysInWeek) / Math.max(daysInWeek, elapsedDays)) / 10;
}

/** Returns the length of each run of consecutive days, oldest first. */
function listStreaks(readingDays: number[]): number[] {
  const streaks: number[] = [];
  readingDays.forEach((epochDay, index) => {
    if (readingDays[index - 1] === epochDay - 1) streaks[streaks.length - 1] += 1;
    else streaks.push(1);
  });
  return streaks;
}

function listPauses(readingDays: number[]): number[] {
  return readingDays.slice(1).map((epochDay, index) => epochDay - readingDays[index]);
}

export function calculateHeadlines(readingCount: number, readingDays: number[], currentDay: number): Headlines {
  if (readingCount === 0) return { pace: 0, bestStreak: 0, currentStreak: 0, longestPause: 0, lastReading: null };
  const lastDay = readingDays[readingDays.length - 1];
  // After westward travel, `lastDay` can be later than `currentDay`.
  const daysAgo = Math.max(0, currentDay - lastDay);
  const streaks = listStreaks(readingDays);
  return {
    pace: calculatePace(readingCount, currentDay - readingDays[0]),
    bestStreak: Math.max(...streaks),
    currentStreak: daysAgo <= 1 ? streaks[streaks.length - 1] : 0,
    longestPause: Math.max(0, ...listPauses(readingDays)),
    lastReading: { epochDay: lastDay, daysAgo },
  };
}
