import { memo, type ReactElement } from 'react';
import type { Statistics } from '@/domain/statistics';
import { calculateExpectedLineCount } from '@/domain/statistics/chance';
import {
  buildHourPoints,
  buildLinePoints,
  buildMonthPoints,
  buildTopicPoints,
  buildWeekdayPoints,
  buildYearPoints,
  findPeaks,
} from '@/domain/statistics/chartData';
import {
  describeChangingChance,
  describeLineChance,
  describePeaks,
  describeReadingDays,
} from '@/domain/statistics/summaries';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';
import { HexagramMapCard } from './HexagramMapCard';
import { HourChart } from './HourChart';
import { OutcomeCard } from './OutcomeCard';
import { PeriodCard } from './PeriodCard';
import { PracticeCalendar } from './PracticeCalendar';
import { RowChart } from './RowChart';
import { TopHexagramsCard } from './TopHexagramsCard';

/** With fewer years, the monthly chart already shows the whole journal in a page or two. */
const MIN_YEAR_COUNT = 4;

export const PatternCards = memo(function PatternCards({ statistics }: { statistics: Statistics }): ReactElement {
  const { readingCount, topicCounts } = statistics;
  const yearPoints = buildYearPoints(statistics.yearCounts);
  const weekdayPoints = buildWeekdayPoints(statistics.weekdayCounts);
  const hourPoints = buildHourPoints(statistics.hourCounts);
  const topicPoints = buildTopicPoints(topicCounts);
  return (
    <>
      <PeriodCard
        title="Readings by month"
        statistics={statistics}
        describePeriod={(period) => describePeaks(buildMonthPoints(period), 'fullest', 'month')}
        renderChart={(period) => <ColumnChart points={buildMonthPoints(period)} />}
      />
      {yearPoints.length >= MIN_YEAR_COUNT && (
        <ChartCard title="By year" summary={describePeaks(yearPoints, 'fullest', 'year')}>
          <RowChart points={yearPoints} />
        </ChartCard>
      )}
      <TopHexagramsCard statistics={statistics} />
      <HexagramMapCard statistics={statistics} />
      <ChartCard
        title="Changing lines"
        summary={describeChangingChance(readingCount, statistics.changingReadingCount)}
        footnote={describeLineChance(readingCount)}
      >
        <RowChart
          points={buildLinePoints(statistics.lineCounts)}
          expectedCount={calculateExpectedLineCount(readingCount).mean}
        />
      </ChartCard>
      <ChartCard title="By weekday" summary={describePeaks(weekdayPoints, 'fullest', 'day')}>
        <ColumnChart points={weekdayPoints} />
      </ChartCard>
      <ChartCard title="By hour" summary={describePeaks(hourPoints, 'fullest', 'hour')}>
        <HourChart points={hourPoints} />
      </ChartCard>
      <PeriodCard
        title="A year of practice"
        statistics={statistics}
        describePeriod={describeReadingDays}
        renderChart={(period) => <PracticeCalendar period={period} currentDay={statistics.currentDay} />}
      />
      <ChartCard title="By topic" summary={describePeaks(topicPoints, 'most frequent', 'topic')}>
        <RowChart
          points={[...topicPoints, { name: 'No topic', count: topicCounts.get(null) ?? 0 }]}
          peaks={findPeaks(topicPoints)}
        />
      </ChartCard>
      <OutcomeCard statistics={statistics} />
    </>
  );
});
