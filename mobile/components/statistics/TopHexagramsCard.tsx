import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import { openHexagram } from '@/components/shell/navigation';
import { ThemedText, Touchable } from '@/components/ui';
import { formatHexagramTitle } from '@/domain/hexagramLabels';
import { buildLines, getHexagram } from '@/domain/hexagrams';
import type { Statistics } from '@/domain/statistics';
import { findPeaks, getMaxCount } from '@/domain/statistics/chartData';
import type { HexagramCount } from '@/domain/statistics/counts';
import { describeHexagramChance, describeMaximumChance } from '@/domain/statistics/summaries';
import { formatCount, formatInteger } from '@/domain/text';
import { spacing } from '@/theme';
import { HorizontalBar } from './Bars';
import { ChartCard } from './ChartCard';
import { ChartText } from './ChartText';
import { useChartLayout } from './useChartLayout';

const FIGURE_WIDTH = 28;
/** Fits the longest word of a name, "Preponderance", at the default text size. */
const MIN_TITLE_WIDTH = 128;
/** The part of the space between the figure and the count that a bar takes beside its title. */
const INLINE_BAR_RATIO = 0.34;

interface HexagramRowProps extends HexagramCount {
  maxCount: number;
  isPeak: boolean;
}

function HexagramRow({ hexagramNumber, count, maxCount, isPeak }: HexagramRowProps): ReactElement {
  const { chartWidth, estimateTextWidth } = useChartLayout();
  const { fontScale } = useWindowDimensions();
  const hexagram = getHexagram(hexagramNumber);
  const title = formatHexagramTitle(hexagram);
  const countWidth = estimateTextWidth([formatInteger(maxCount)]);
  const availableWidth = chartWidth - FIGURE_WIDTH - countWidth - 2 * spacing.md;
  const inlineBarWidth = Math.floor(INLINE_BAR_RATIO * availableWidth) - spacing.md;
  const isInline = (1 - INLINE_BAR_RATIO) * availableWidth >= MIN_TITLE_WIDTH * fontScale;
  return (
    <Touchable
      aria-label={`${title}: ${formatCount(count, 'reading')}`}
      onPress={() => openHexagram(hexagramNumber)}
      style={styles.target}
    >
      {!isInline && <ThemedText variant="excerpt">{title}</ThemedText>}
      <View style={styles.row}>
        <DecorativeFigure lines={buildLines(hexagram)} width={FIGURE_WIDTH} />
        {isInline && (
          <ThemedText variant="excerpt" style={styles.title}>
            {title}
          </ThemedText>
        )}
        <HorizontalBar
          count={count}
          maxCount={maxCount}
          isPeak={isPeak}
          width={isInline ? inlineBarWidth : availableWidth}
        />
        <ChartText style={[styles.count, { minWidth: countWidth }]}>{formatInteger(count)}</ChartText>
      </View>
    </Touchable>
  );
}

export function TopHexagramsCard({ statistics }: { statistics: Statistics }): ReactElement {
  const { readingCount, topHexagrams } = statistics;
  const maxCount = getMaxCount(topHexagrams);
  const peaks = findPeaks(topHexagrams);
  return (
    <ChartCard
      title="Most frequent hexagrams"
      summary={describeHexagramChance(readingCount)}
      footnote={describeMaximumChance(readingCount, maxCount)}
    >
      <View>
        {topHexagrams.map((entry) => (
          <HexagramRow key={entry.hexagramNumber} {...entry} maxCount={maxCount} isPeak={peaks.includes(entry)} />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  count: { textAlign: 'right' },
});
