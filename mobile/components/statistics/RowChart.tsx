import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPeaks, getMaxCount, type DataPoint } from '@/domain/statistics/chartData';
import { describePoints } from '@/domain/statistics/summaries';
import { formatInteger } from '@/domain/text';
import { spacing } from '@/theme';
import { HorizontalBar } from './Bars';
import { ChartText } from './ChartText';
import { useChartLayout } from './useChartLayout';

/** With less room between its label and its count, a bar moves below them. */
const MIN_INLINE_BAR_WIDTH = 96;

interface RowChartProps {
  points: DataPoint[];
  /** The count that chance gives each point. */
  expectedCount?: number;
  /** The points to accent. Defaults to the highest. */
  peaks?: DataPoint[];
}

export function RowChart({ points, expectedCount, peaks = findPeaks(points) }: RowChartProps): ReactElement {
  const { chartWidth, estimateTextWidth } = useChartLayout();
  const maxCount = Math.max(getMaxCount(points), expectedCount ?? 0);
  const labels = points.map(({ name, rowLabel }) => rowLabel ?? name);
  const countWidth = estimateTextWidth([formatInteger(maxCount)]) + spacing.sm;
  const inlineBarWidth = chartWidth - estimateTextWidth(labels) - spacing.md - countWidth;
  const isInline = inlineBarWidth >= MIN_INLINE_BAR_WIDTH;

  return (
    <View accessible role="img" aria-label={describePoints(points)} style={styles.chart}>
      {points.map((point, index) => {
        const bar = (
          <HorizontalBar
            count={point.count}
            maxCount={maxCount}
            expectedCount={expectedCount}
            isPeak={peaks.includes(point)}
            width={isInline ? inlineBarWidth : chartWidth}
          />
        );
        return (
          <View key={point.name}>
            <View style={styles.row}>
              <ChartText style={styles.label}>{labels[index]}</ChartText>
              {isInline && bar}
              <ChartText style={[styles.count, { minWidth: countWidth }]}>{formatInteger(point.count)}</ChartText>
            </View>
            {!isInline && bar}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  count: { textAlign: 'right' },
});
