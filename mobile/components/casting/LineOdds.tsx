import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineFigure } from '@/components/figure/LineFigure';
import { ListGroup, Section, ThemedText } from '@/components/ui';
import { countLineOutcomes, OUTCOME_COUNT, type CastMethod } from '@/domain/castMethods';
import { LINE_NAMES, LINE_VALUES } from '@/domain/lines';
import { spacing, useIsStackedLayout } from '@/theme';

export function LineOdds({ method }: { method: CastMethod }): ReactElement {
  const isStacked = useIsStackedLayout();
  const outcomeCounts = countLineOutcomes(method);
  return (
    <Section
      title="Odds of each line"
      footnote="With either method, all 64 hexagrams are equally likely to be cast, and one line in four changes."
    >
      <ListGroup>
        {LINE_VALUES.map((value) => (
          <View key={value} accessible style={[styles.item, !isStacked && styles.row]}>
            <LineFigure value={value} width={56} />
            <ThemedText style={styles.name}>{`${value} · ${LINE_NAMES[value]}`}</ThemedText>
            <ThemedText color="secondaryText">{`${outcomeCounts[value]} in ${OUTCOME_COUNT}`}</ThemedText>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexGrow: 1 },
});
