import { LINE_INDEXES_TOP_FIRST } from '../lines';
import { TOPIC_LABELS, TOPICS, type Topic } from '../reading';
import { formatEpochDay } from './epochDays';
import type { Period, YearCount } from './periods';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export interface DataPoint {
  /** The full name, for summaries and screen readers. */
  name: string;
  /** The text beside a horizontal bar. Defaults to `name`. */
  rowLabel?: string;
  count: number;
}

export interface ColumnDataPoint extends DataPoint {
  columnLabel: string;
}

export function getMaxCount(points: { count: number }[]): number {
  return Math.max(0, ...points.map(({ count }) => count));
}

/** Returns the points with the highest count, or none if several points are all equal. */
export function findPeaks<Point extends { count: number }>(points: Point[]): Point[] {
  const maxCount = getMaxCount(points);
  const peaks = points.filter(({ count }) => count === maxCount);
  return points.length > 1 && peaks.length === points.length ? [] : peaks;
}

export function buildMonthPoints(period: Period): ColumnDataPoint[] {
  return period.map(({ firstDay, readingCount }) => ({
    name: formatEpochDay(firstDay, 'MMMM'),
    rowLabel: formatEpochDay(firstDay, 'MMM'),
    columnLabel: formatEpochDay(firstDay, 'MMMMM'),
    count: readingCount,
  }));
}

export function buildYearPoints(yearCounts: YearCount[]): DataPoint[] {
  return yearCounts.map(({ year, count }) => ({ name: String(year), count }));
}

export function buildWeekdayPoints(weekdayCounts: number[]): ColumnDataPoint[] {
  return WEEKDAY_NAMES.map((name, index) => {
    const abbreviation = name.slice(0, 3);
    return { name, rowLabel: abbreviation, columnLabel: abbreviation, count: weekdayCounts[index] };
  });
}

export function buildHourPoints(hourCounts: number[]): DataPoint[] {
  return hourCounts.map((count, hour) => ({ name: `${hour}:00 to ${hour + 1}:00`, count }));
}

/** The top line comes first, as in a figure. */
export function buildLinePoints(lineCounts: number[]): DataPoint[] {
  return LINE_INDEXES_TOP_FIRST.map((index) => ({ name: `Line ${index + 1}`, count: lineCounts[index] }));
}

/** Returns the five topics, most frequent first. */
export function buildTopicPoints(topicCounts: Map<Topic | null, number>): DataPoint[] {
  return TOPICS.map((topic) => ({ name: TOPIC_LABELS[topic], count: topicCounts.get(topic) ?? 0 })).sort(
    (first, second) => second.count - first.count,
  );
}
