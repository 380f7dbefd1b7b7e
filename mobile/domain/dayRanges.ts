import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { MAX_PDF_READING_COUNT } from './limits';

/** An inclusive range of calendar days, as yyyy-MM-dd. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export interface DayCount {
  day: string;
  readingCount: number;
}

export interface CountedRange extends DayRange {
  readingCount: number;
}

export function countReadingsInRange(dayCounts: DayCount[], { firstDay, lastDay }: DayRange): number {
  return dayCounts
    .filter(({ day }) => day >= firstDay && day <= lastDay)
    .reduce((total, { readingCount }) => total + readingCount, 0);
}

/**
 * Divides `dayCounts` into the fewest ranges of whole days that each fit one PDF.
 * Both are oldest first, so a full range stays the same as the journal grows.
 */
export function splitIntoPdfRanges(dayCounts: DayCount[]): CountedRange[] {
  const ranges: CountedRange[] = [];
  for (const { day, readingCount } of dayCounts) {
    const range = ranges.at(-1);
    if (range && range.readingCount + readingCount <= MAX_PDF_READING_COUNT) {
      range.lastDay = day;
      range.readingCount += readingCount;
    } else {
      ranges.push({ firstDay: day, lastDay: day, readingCount });
    }
  }
  return ranges;
}

/** Returns why `range` cannot be exported, or null. A single day may exceed the limit, as it cannot be narrowed. */
export function getPdfRangeError({ firstDay, lastDay, readingCount }: CountedRange): string | null {
  if (firstDay > lastDay) return 'The first day is after the last day.';
  if (readingCount === 0) return 'There are no readings on these days.';
  if (readingCount > MAX_PDF_READING_COUNT && firstDay !== lastDay) {
    return `That is more than ${MAX_PDF_READING_COUNT} readings. Choose fewer days.`;
  }
  return null;
}

/** Examples: "9 Jan 2027", "3 Mar 2026 – 9 Jan 2027". */
export function formatDayRange({ firstDay, lastDay }: DayRange, dayPattern = 'd MMM yyyy'): string {
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  return days.map((day) => format(parseISO(day), dayPattern)).join(' – ');
}
