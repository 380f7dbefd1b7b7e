import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { formatEpochDay, getWeekdayIndex } from '@/domain/statistics/epochDays';
import type { CalendarMonth, Period } from '@/domain/statistics/periods';
import { describeCalendarMonth } from '@/domain/statistics/summaries';
import { spacing, useColors, useIsStackedLayout, type ColorName } from '@/theme';
import { ChartText } from './ChartText';
import { Legend, LegendItem } from './Legend';
import { useChartLayout } from './useChartLayout';

const MAX_WEEK_COUNT = 6;
const LEGEND_DOT_SIZE = 12;

/** Indexed by a day's reading count. A day's cell is 1 unit wide. Size repeats what colour shows. */
const DOT_STYLES: { label: string; radius: number; color: ColorName }[] = [
  { label: 'No reading', radius: 0.2, color: 'divider' },
  { label: 'One', radius: 0.36, color: 'figure' },
  { label: 'Two or more', radius: 0.46, color: 'accent' },
];

function DayDot({ count, cellIndex }: { count: number; cellIndex: number }): ReactElement {
  const colors = useColors();
  const { radius, color } = DOT_STYLES[Math.min(count, DOT_STYLES.length - 1)];
  return (
    <Circle
      cx={(cellIndex % daysInWeek) + 0.5}
      cy={Math.floor(cellIndex / daysInWeek) + 0.5}
      r={radius}
      fill={colors[color]}
    />
  );
}

interface MonthGridProps {
  month: CalendarMonth;
  currentDay: number;
  width: number;
}

/** One row a week, Monday first. */
function MonthGrid({ month, currentDay, width }: MonthGridProps): ReactElement {
  const firstCellIndex = getWeekdayIndex(month.firstDay);
  return (
    <View accessible role="img" aria-label={describeCalendarMonth(month)} style={styles.month}>
      <ChartText>{formatEpochDay(month.firstDay, 'MMM')}</ChartText>
      <Svg width={width} height={(width * MAX_WEEK_COUNT) / daysInWeek} viewBox={`0 0 ${daysInWeek} ${MAX_WEEK_COUNT}`}>
        {month.dayCounts.map((count, dayIndex) => {
          const epochDay = month.firstDay + dayIndex;
          const isVisible = epochDay <= currentDay || count > 0;
          return isVisible && <DayDot key={epochDay} count={count} cellIndex={firstCellIndex + dayIndex} />;
        })}
      </Svg>
    </View>
  );
}

export function PracticeCalendar({ period, currentDay }: { period: Period; currentDay: number }): ReactElement {
  const { chartWidth } = useChartLayout();
  const columnCount = useIsStackedLayout() ? 3 : 4;
  const monthWidth = (chartWidth - (columnCount - 1) * spacing.lg) / columnCount;
  return (
    <>
      <View style={styles.grid}>
        {period.map((month) => (
          <MonthGrid key={month.firstDay} month={month} currentDay={currentDay} width={monthWidth} />
        ))}
      </View>
      <Legend>
        {DOT_STYLES.map(({ label }, count) => (
          <LegendItem key={label} label={label}>
            <Svg width={LEGEND_DOT_SIZE} height={LEGEND_DOT_SIZE} viewBox="0 0 1 1">
              <DayDot count={count} cellIndex={0} />
            </Svg>
          </LegendItem>
        ))}
      </Legend>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  month: { gap: 2 },
});
