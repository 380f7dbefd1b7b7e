import { calculateCounts, type ReadingColumns, type ReadingCounts } from './counts';
import { calculateHeadlines, type Headlines } from './headlines';
import { buildPeriods, countByYear, type Periods, type YearCount } from './periods';

export interface Statistics extends ReadingCounts, Headlines, Periods {
  /** The epoch day that the statistics were calculated for. */
  currentDay: number;
  yearCounts: YearCount[];
}

/** With fewer readings, only the headline figures are shown. */
export const MIN_PATTERN_READING_COUNT = 3;

export function calculateStatistics(columns: ReadingColumns, currentDay: number): Statistics {
  const counts = calculateCounts(columns);
  const readingDays = [...counts.dayCounts.keys()].sort((first, second) => first - second);
  const { periods, currentPeriodIndex } = buildPeriods(counts.dayCounts, currentDay);
  return {
    ...counts,
    ...calculateHeadlines(counts.readingCount, readingDays, currentDay),
    periods,
    currentPeriodIndex,
    currentDay,
    yearCounts: countByYear(periods),
  };
}
