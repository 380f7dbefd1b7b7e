import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/figure/Figure';
import { Card, Icon, ThemedText } from '@/components/ui';
import { getResultingLines } from '@/domain/lines';
import type { Reading } from '@/domain/reading';
import { spacing, useIsStackedLayout } from '@/theme';

const FIGURE_WIDTH = 36;

/** The cast and question of the reading that a screen is about. */
export function CastCard({ reading }: { reading: Reading }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <Card style={isStacked ? styles.stackedCard : styles.card}>
      <View style={styles.figures}>
        <Figure lines={reading.lines} width={FIGURE_WIDTH} />
        {reading.resultingNumber !== null && (
          <>
            <Icon name="arrowRight" size={14} color="secondaryText" />
            <Figure lines={getResultingLines(reading.lines)} width={FIGURE_WIDTH} />
          </>
        )}
      </View>
      <ThemedText variant="caption" numberOfLines={4} style={!isStacked && styles.question}>
        {reading.question}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedCard: { gap: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  question: { flex: 1 },
});
