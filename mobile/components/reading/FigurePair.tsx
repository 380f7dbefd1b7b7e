import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure } from '@/components/figure/Figure';
import { openHexagram } from '@/components/shell/navigation';
import { Card, Icon, ThemedText, Touchable } from '@/components/ui';
import { describeFigure, formatHexagramTitle, formatTrigrams } from '@/domain/hexagramLabels';
import { getHexagramByLines } from '@/domain/hexagrams';
import { getResultingLines, isChangingLine, type Lines } from '@/domain/lines';
import { spacing, useIsStackedLayout } from '@/theme';

const MAX_FIGURE_WIDTH = 108;
const ARROW_SIZE = 18;

function CaptionedFigure({ label, lines }: { label: string; lines: Lines }): ReactElement {
  const hexagram = getHexagramByLines(lines);
  const isStacked = useIsStackedLayout();
  const figureWidth = Math.min(MAX_FIGURE_WIDTH, 0.28 * useWindowDimensions().width);
  return (
    <Touchable
      aria-label={`${label}: ${describeFigure(lines)}`}
      accessibilityHint="Opens its full text"
      onPress={() => openHexagram(hexagram.number)}
      style={[styles.column, !isStacked && styles.flexible]}
    >
      <ThemedText variant="label" color="secondaryText">
        {label}
      </ThemedText>
      <Figure lines={lines} width={figureWidth} />
      <View style={styles.caption}>
        <ThemedText variant="heading" isCentered>
          {formatHexagramTitle(hexagram)}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText" isCentered>
          <ThemedText variant="chinese" color="secondaryText">
            {hexagram.chineseName}
          </ThemedText>{' '}
          {hexagram.pinyin}
        </ThemedText>
        <ThemedText variant="detail" color="secondaryText" isCentered>
          {formatTrigrams(hexagram)}
        </ThemedText>
      </View>
    </Touchable>
  );
}

/** The primary figure and, if any line changes, the resulting one. */
export function FigurePair({ lines }: { lines: Lines }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <Card style={isStacked ? styles.stackedCard : styles.card}>
      <CaptionedFigure label="Primary" lines={lines} />
      {lines.some(isChangingLine) && (
        <>
          <View style={isStacked ? styles.stackedArrow : styles.arrow}>
            <Icon name={isStacked ? 'arrowDown' : 'arrowRight'} size={ARROW_SIZE} color="accent" />
          </View>
          <CaptionedFigure label="Resulting" lines={getResultingLines(lines)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.xl },
  stackedCard: { gap: spacing.lg },
  column: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  flexible: { flex: 1 },
  caption: { alignSelf: 'stretch' },
  // The negative margin leaves the whole card's width to the captions.
  arrow: { marginTop: 72, marginHorizontal: -ARROW_SIZE / 2 },
  stackedArrow: { alignItems: 'center' },
});
