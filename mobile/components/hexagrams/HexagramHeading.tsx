import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure } from '@/components/figure/Figure';
import { LargeTitle, ThemedText } from '@/components/ui';
import type { Hexagram } from '@/content/hexagrams';
import { formatHexagramTitle, formatTrigrams } from '@/domain/hexagramLabels';
import { buildLines } from '@/domain/hexagrams';
import { spacing } from '@/theme';

const MAX_FIGURE_WIDTH = 132;

interface HexagramHeadingProps {
  hexagram: Hexagram;
  /** A 1-based position, drawn as changing. Every other line is muted. */
  highlightedPosition?: number;
}

export function HexagramHeading({ hexagram, highlightedPosition }: HexagramHeadingProps): ReactElement {
  const figureWidth = Math.min(MAX_FIGURE_WIDTH, useWindowDimensions().width / 3);
  const lines = buildLines(hexagram, highlightedPosition === undefined ? [] : [highlightedPosition]);
  return (
    <View>
      <View style={styles.figureRow}>
        <Figure lines={lines} width={figureWidth} highlightedPosition={highlightedPosition} />
        <ThemedText
          variant={hexagram.chineseName.length === 1 ? 'chineseCharacter' : 'chineseDisplay'}
          color="accent"
          accessibilityLanguage="zh"
        >
          {hexagram.chineseName}
        </ThemedText>
      </View>
      <LargeTitle>{formatHexagramTitle(hexagram)}</LargeTitle>
      <ThemedText variant="excerpt" color="secondaryText">
        {hexagram.pinyin} · {formatTrigrams(hexagram)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  figureRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    marginBottom: spacing.md,
  },
});
