import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findPeaks, getMaxCount, type DataPoint } from '@/domain/statistics/chartData';
import { describePoints } from '@/domain/statistics/summaries';
import { formatCount } from '@/domain/text';
import { createThemedStyles, spacing, useIsStackedLayout } from '@/theme';
import { VerticalBar } from './Bars';
import { ChartText } from './ChartText';
import { useChartLayout } from './useChartLayout';

const TICK_HOURS = [0, 6, 12, 18];
const BAR_GAP = 3;

/** One bar for each of the 24 hours, under a grid line at the highest count. */
export function HourChart({ points }: { points: DataPoint[] }): ReactElement {
  const styles = useStyles();
  const { chartWidth } = useChartLayout();
  const isStacked = useIsStackedLayout();
  const peaks = findPeaks(points);
  const maxCount = getMaxCount(points);
  const barWidth = Math.floor(chartWidth / points.length) - BAR_GAP;
  return (
    <View accessible role="img" aria-label={describePoints(points.filter(({ count }) => count > 0))}>
      <ChartText style={styles.gridLabel}>{formatCount(maxCount, 'reading')}</ChartText>
      <View style={styles.plot}>
        {points.map((point) => (
          <VerticalBar
            key={point.name}
            count={point.count}
            maxCount={maxCount}
            isPeak={peaks.includes(point)}
            width={barWidth}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {TICK_HOURS.map((hour) => (
          <View key={hour} style={styles.tick}>
            <ChartText>{isStacked ? hour : `${hour}:00`}</ChartText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gridLabel: { textAlign: 'right', marginBottom: 2 },
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  tick: { flex: 1, paddingLeft: spacing.xs, borderLeftWidth: 1, borderColor: colors.divider },
}));
