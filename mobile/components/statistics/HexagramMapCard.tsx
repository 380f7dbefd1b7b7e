import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { openHexagram } from '@/components/shell/navigation';
import { Touchable } from '@/components/ui';
import { getHexagram } from '@/domain/hexagrams';
import type { Statistics } from '@/domain/statistics';
import { getMaxCount } from '@/domain/statistics/chartData';
import { describeDistinctChance } from '@/domain/statistics/summaries';
import { formatCount } from '@/domain/text';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, useHeatmapColors, type ColorName } from '@/theme';
import { ChartCard } from './ChartCard';
import { ChartText } from './ChartText';
import { Legend, LegendItem } from './Legend';
import { useChartLayout } from './useChartLayout';

const SQUARE_COLUMN_COUNT = 8;
const CELL_PADDING = 2;

/**
 * The traditional 8 × 8 square is kept while its numbers fit, although its columns can be narrower than
 * `MIN_TOUCH_TARGET`. On a narrow screen or with large text, the cells wrap at full size instead.
 */
function useCellWidth(): number {
  const { chartWidth, estimateTextWidth } = useChartLayout();
  // The subtracted point keeps pixel rounding from wrapping the last column.
  const gridWidth = chartWidth + 2 * CELL_PADDING - 1;
  const minCellWidth = estimateTextWidth(['64']) + 2 * (spacing.sm + CELL_PADDING);
  if (SQUARE_COLUMN_COUNT * minCellWidth <= gridWidth) return gridWidth / SQUARE_COLUMN_COUNT;
  return gridWidth / Math.floor(gridWidth / Math.max(minCellWidth, MIN_TOUCH_TARGET));
}

function getNumberColorName(count: number, maxCount: number): ColorName {
  if (count === 0) return 'secondaryText';
  return count === maxCount ? 'onPrimary' : 'text';
}

export function HexagramMapCard({ statistics }: { statistics: Statistics }): ReactElement {
  const styles = useStyles();
  const tints = useHeatmapColors();
  const cellWidth = useCellWidth();
  const { hexagramCounts, readingCount } = statistics;
  const maxCount = getMaxCount(hexagramCounts);
  const distinctCount = hexagramCounts.filter(({ count }) => count > 0).length;

  function getTileStyle(count: number): ViewStyle {
    if (count === 0) return styles.emptyTile;
    if (count === maxCount) return styles.peakTile;
    // The scale starts at zero, so that it does not exaggerate small differences between large counts.
    return { backgroundColor: tints[Math.floor((count / maxCount) * tints.length)] };
  }

  return (
    <ChartCard title="The 64 in your journal" summary={describeDistinctChance(readingCount, distinctCount)}>
      <View style={styles.grid}>
        {hexagramCounts.map(({ hexagramNumber, count }) => (
          <Touchable
            key={hexagramNumber}
            aria-label={`Hexagram ${hexagramNumber}, ${getHexagram(hexagramNumber).name}: ${formatCount(count, 'reading')}`}
            onPress={() => openHexagram(hexagramNumber)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View style={[styles.tile, getTileStyle(count)]}>
              <ChartText color={getNumberColorName(count, maxCount)}>{hexagramNumber}</ChartText>
            </View>
          </Touchable>
        ))}
      </View>
      <Legend>
        <LegendItem label="Not yet">
          <View style={[styles.swatch, styles.emptyTile, styles.emptySwatch]} />
        </LegendItem>
        <LegendItem label="Less to more">
          {tints.map((tint) => (
            <View key={tint} style={[styles.swatch, { backgroundColor: tint }]} />
          ))}
        </LegendItem>
        <LegendItem label="Most">
          <View style={[styles.swatch, styles.peakTile]} />
        </LegendItem>
      </Legend>
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { minWidth: 0, padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.divider },
  peakTile: { backgroundColor: colors.accent },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: 3 },
  emptySwatch: { borderColor: colors.outline },
}));
