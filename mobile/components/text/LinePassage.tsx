import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import type { Hexagram } from '@/content/hexagrams';
import { buildLines } from '@/domain/hexagrams';
import { LINE_NAMES } from '@/domain/lines';
import { spacing, useIsStackedLayout } from '@/theme';
import { Passage } from './Passage';

/** The text of one line, beside a figure that shows where the line lies. */
export function LinePassage({ hexagram, position }: { hexagram: Hexagram; position: number }): ReactElement {
  const isStacked = useIsStackedLayout();
  const lines = buildLines(hexagram, [position]);
  const index = position - 1;
  return (
    <View style={isStacked ? styles.stackedPassage : styles.passage}>
      <DecorativeFigure lines={lines} width={40} highlightedPosition={position} />
      <Passage
        label={`Line ${position} · ${LINE_NAMES[lines[index]]}`}
        text={hexagram.lineTexts[index]}
        explanation={hexagram.lineExplanations[index]}
        isAccented
      />
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { flexDirection: 'row', gap: spacing.lg },
  stackedPassage: { gap: spacing.sm },
});
