import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { HEXAGRAMS } from '@/content/hexagrams';
import { LINE_COUNT } from '../lines';
import type { Topic } from '../reading';
import { getWeekdayIndex } from './epochDays';

const TOP_HEXAGRAM_COUNT = 5;

/** The saved readings by column: each array has one element per reading. */
export interface ReadingColumns {
  /** `createdAt` plus `utcOffsetMinutes`, in seconds since the Unix epoch. */
  localTimestamps: number[];
  primaryNumbers: number[];
  changingPositions: number[][];
  topics: (Topic | null)[];
  outcomeCount: number;
}

export interface HexagramCount {
  hexagramNumber: number;
  count: number;
}

interface TimeCounts {
  /** Keyed by epoch day. Days without a reading are absent. */
  dayCounts: Map<number, number>;
  /** Monday first. */
  weekdayCounts: number[];
  hourCounts: number[];
}

export interface ReadingCounts extends TimeCounts {
  readingCount: number;
  /** Readings with at least one changing line. */
  changingReadingCount: number;
  outcomeCount: number;
  /** All 64 primary hexagrams, in King Wen order. */
  hexagramCounts: HexagramCount[];
  /** Most frequent first. A tie goes to the lower number. */
  topHexagrams: HexagramCount[];
  /** How often each line is changing, bottom first. */
  lineCounts: number[];
  topicCounts: Map<Topic | null, number>;
}

function countOccurrences<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function countByTime(localTimestamps: number[]): TimeCounts {
  const epochDays = localTimestamps.map((timestamp) => Math.floor(timestamp / secondsInDay));
  const weekdayCounts = Array<number>(7).fill(0);
  const hourCounts = Array<number>(24).fill(0);
  epochDays.forEach((epochDay, index) => {
    weekdayCounts[getWeekdayIndex(epochDay)] += 1;
    hourCounts[Math.floor((localTimestamps[index] - epochDay * secondsInDay) / secondsInHour)] += 1;
  });
  return { dayCounts: countOccurrences(epochDays), weekdayCounts, hourCounts };
}

function countByHexagram(primaryNumbers: number[]): HexagramCount[] {
  const counts = countOccurrences(primaryNumbers);
  return HEXAGRAMS.map(({ number }) => ({ hexagramNumber: number, count: counts.get(number) ?? 0 }));
}

function countByLine(changingPositions: number[][]): number[] {
  const lineCounts = Array<number>(LINE_COUNT).fill(0);
  for (const positions of changingPositions) {
    for (const position of positions) lineCounts[position - 1] += 1;
  }
  return lineCounts;
}

function selectTopHexagrams(hexagramCounts: HexagramCount[]): HexagramCount[] {
  return hexagramCounts
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count || first.hexagramNumber - second.hexagramNumber)
    .slice(0, TOP_HEXAGRAM_COUNT);
}

export function calculateCounts(columns: ReadingColumns): ReadingCounts {
  const hexagramCounts = countByHexagram(columns.primaryNumbers);
  return {
    ...countByTime(columns.localTimestamps),
    readingCount: columns.localTimestamps.length,
    changingReadingCount: columns.changingPositions.filter((positions) => positions.length > 0).length,
    outcomeCount: columns.outcomeCount,
    hexagramCounts,
    topHexagrams: selectTopHexagrams(hexagramCounts),
    lineCounts: countByLine(columns.changingPositions),
    topicCounts: countOccurrences(columns.topics),
  };
}
