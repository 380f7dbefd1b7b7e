import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findPeaks, getMaxCount, type ColumnDataPoint } from '@/domain/statistics/chartData';
import { describePoints } from '@/domain/statistics/summaries';
import { formatInteger } from '@/domain/text';
import { spacing, textStyles, useIsStackedLayout } from '@/theme';
import { MAX_COLUMN_HEIGHT, VerticalBar } from './Bars';
import { ChartText } from './ChartText';
import { RowChart } from './RowChart';
import { useChartLayout } from './useChartLayout';

const BAR_WIDTH_RATIO = 0.78;

/** Vertical bars with their counts. Falls back to horizontal bars when the text does not fit a column. */
export function ColumnChart({ points }: { points: ColumnDataPoint[] }): ReactElement {
  const { chartWidth, estimateTextWidth } = useChartLayout();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsStackedLayout();
  const maxCount = getMaxCount(points);
  const columnWidth = chartWidth / points.length;
  if (isStacked || estimateTextWidth([formatInteger(maxCount)]) > columnWidth) return <RowChart points={points} />;

  const peaks = findPeaks(points);
  const plotHeight = MAX_COLUMN_HEIGHT + textStyles.detail.lineHeight * fontScale;
  return (
    <View accessible role="img" aria-label={describePoints(points)} style={styles.chart}>
      {points.map((point) => (
        <View key={point.name} style={styles.column}>
          <View style={[styles.plot, { minHeight: plotHeight }]}>
            <ChartText>{formatInteger(point.count)}</ChartText>
            <VerticalBar
              count={point.count}
              maxCount={maxCount}
              isPeak={peaks.includes(point)}
              width={Math.floor(BAR_WIDTH_RATIO * columnWidth)}
            />
          </View>
          <ChartText isCentered>{point.columnLabel}</ChartText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs },
  plot: { alignItems: 'center', justifyContent: 'flex-end' },
});
