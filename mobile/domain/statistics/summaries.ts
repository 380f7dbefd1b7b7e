import { HEXAGRAMS } from '@/content/hexagrams';
import { formatCount, formatInteger, joinWithAnd } from '../text';
import {
  calculateExpectedDistinctCount,
  calculateExpectedHexagramCount,
  calculateExpectedLineCount,
  CHANGING_CAST_PROBABILITY,
  calculateMaximumChance,
} from './chance';
import { findPeaks, type DataPoint } from './chartData';
import { formatEpochDay } from './epochDays';
import type { CalendarMonth, Period } from './periods';

/** Rounds to a whole percentage, but gives 0% and 100% only when they are exact. */
export function formatShare(share: number): string {
  const percentage = Math.round(share * 100);
  return `${share > 0 && share < 1 ? Math.min(99, Math.max(1, percentage)) : percentage}%`;
}

/** Example: "Feb 2026 – Jan 2027". */
export function formatPeriod(period: Period): string {
  return [period[0], period[period.length - 1]].map(({ firstDay }) => formatEpochDay(firstDay, 'MMM yyyy')).join(' – ');
}

/** Returns a chart's text equivalent. Example: "Monday: 2 readings. Tuesday: 1 reading." */
export function describePoints(points: DataPoint[]): string {
  return points.map(({ name, count }) => `${name}: ${formatCount(count, 'reading')}.`).join(' ');
}

/** Example, for "fullest" and "day": "Sunday is your fullest day". */
export function describePeaks(points: DataPoint[], superlative: string, singularNoun: string): string {
  const names = findPeaks(points).map(({ name }) => name);
  if (names.length === 1) return `${names[0]} is your ${superlative} ${singularNoun}`;
  if (names.length === 2) return `${joinWithAnd(names)} are your ${superlative} ${singularNoun}s`;
  return `No single ${singularNoun} stands out`;
}

function listReadingDates({ dayCounts }: CalendarMonth): number[] {
  return dayCounts.flatMap((count, index) => (count > 0 ? [index + 1] : []));
}

/** Example: "3 readings on 2 and 9 January 2027". */
export function describeCalendarMonth(month: CalendarMonth): string {
  const monthName = formatEpochDay(month.firstDay, 'MMMM yyyy');
  if (month.readingCount === 0) return `No readings in ${monthName}`;
  return `${formatCount(month.readingCount, 'reading')} on ${joinWithAnd(listReadingDates(month))} ${monthName}`;
}

export function describeReadingDays(period: Period): string {
  return `You cast on ${formatCount(period.flatMap(listReadingDates).length, 'day')} in these twelve months`;
}

export function describeHexagramChance(castCount: number): string {
  const expectedCount = calculateExpectedHexagramCount(castCount);
  if (expectedCount < 1) return 'Too few readings yet for each to come up once';
  return `Chance alone would give each about ${formatInteger(expectedCount)}`;
}

function formatJournalShare(probability: number): string {
  if (probability > 0.5) return 'Most journals';
  if (probability < 0.001) return 'Fewer than 1 in 1,000 journals';
  return `About 1 in ${formatInteger(Number((1 / probability).toPrecision(1)))} journals`;
}

/** Compares `observedCount`, the count of the most frequent hexagram, with chance. */
export function describeMaximumChance(castCount: number, observedCount: number): string {
  const { median, tailProbability } = calculateMaximumChance(castCount, observedCount);
  const medianText = median === 2 ? 'twice' : `about ${formatCount(median, 'time')}`;
  const typicalResult = median === 1 ? 'repeats no hexagram' : `brings some hexagram up ${medianText}`;
  const comparison =
    observedCount === 1
      ? 'None of yours has repeated yet.'
      : `${formatJournalShare(tailProbability)} of this size would reach your ${formatInteger(observedCount)}.`;
  return `In ${formatCount(castCount, 'cast')}, chance alone usually ${typicalResult}. ${comparison}`;
}

export function describeDistinctChance(castCount: number, distinctCount: number): string {
  if (distinctCount === HEXAGRAMS.length) return 'You have met all of them';
  return `You have met ${distinctCount} of them; chance gives about ${formatInteger(calculateExpectedDistinctCount(castCount))}`;
}

export function describeChangingChance(castCount: number, changingCastCount: number): string {
  return `In ${formatShare(changingCastCount / castCount)} of readings; chance gives ${formatShare(CHANGING_CAST_PROBABILITY)}`;
}

export function describeOutcomes(readingCount: number, outcomeCount: number): string {
  if (outcomeCount === 0) return 'Open an earlier reading to write what happened';
  return `You came back to ${formatInteger(outcomeCount)} of ${formatCount(readingCount, 'reading')}`;
}

export function describeLineChance(castCount: number): string {
  const { mean, low, high } = calculateExpectedLineCount(castCount);
  return `The marks show what chance gives each line: about ${formatInteger(mean)}. Anything from ${formatInteger(low)} to ${formatInteger(high)} is ordinary.`;
}
