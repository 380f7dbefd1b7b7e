// An epoch month is a calendar month, numbered from January 1970.
import { UTCDate } from '@date-fns/utc';
import { monthsInYear } from 'date-fns/constants';
import { fromEpochDay, toEpochDay } from './epochDays';

const EPOCH_YEAR = 1970;

export interface CalendarMonth {
  /** The epoch day of the 1st. */
  firstDay: number;
  /** The reading count of each day of the month. */
  dayCounts: number[];
  readingCount: number;
}

/** Twelve consecutive months, oldest first. */
export type Period = CalendarMonth[];

export interface Periods {
  /** Oldest first. A period without readings is omitted, unless it is the current one. */
  periods: Period[];
  /** The index of the period that ends with the current month. */
  currentPeriodIndex: number;
}

export interface YearCount {
  year: number;
  count: number;
}

function getEpochMonth(epochDay: number): number {
  const date = fromEpochDay(epochDay);
  return (date.getFullYear() - EPOCH_YEAR) * monthsInYear + date.getMonth();
}

function getFirstDay(epochMonth: number): number {
  return toEpochDay(new UTCDate(EPOCH_YEAR, epochMonth));
}

function buildMonth(epochMonth: number, countsByDay: Map<number, number>): CalendarMonth {
  const firstDay = getFirstDay(epochMonth);
  const length = getFirstDay(epochMonth + 1) - firstDay;
  const dayCounts = Array.from({ length }, (_, index) => countsByDay.get(firstDay + index) ?? 0);
  return { firstDay, dayCounts, readingCount: dayCounts.reduce((sum, count) => sum + count, 0) };
}

export function buildPeriods(countsByDay: Map<number, number>, currentDay: number): Periods {
  const currentStartMonth = getEpochMonth(currentDay) - (monthsInYear - 1);
  const startMonths = new Set([currentStartMonth]);
  for (const epochDay of countsByDay.keys()) {
    const yearOffset = Math.floor((getEpochMonth(epochDay) - currentStartMonth) / monthsInYear);
    startMonths.add(currentStartMonth + yearOffset * monthsInYear);
  }
  const sortedStartMonths = [...startMonths].sort((first, second) => first - second);
  return {
    periods: sortedStartMonths.map((startMonth) =>
      Array.from({ length: monthsInYear }, (_, index) => buildMonth(startMonth + index, countsByDay)),
    ),
    currentPeriodIndex: sortedStartMonths.indexOf(currentStartMonth),
  };
}

/** Returns the calendar years that have a reading, newest first. */
export function countByYear(periods: Period[]): YearCount[] {
  const counts = new Map<number, number>();
  for (const { firstDay, readingCount } of periods.flat()) {
    const year = fromEpochDay(firstDay).getFullYear();
    if (readingCount > 0) counts.set(year, (counts.get(year) ?? 0) + readingCount);
  }
  return [...counts].map(([year, count]) => ({ year, count })).reverse();
}
