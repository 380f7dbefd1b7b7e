import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import { openReading } from '@/components/shell/navigation';
import { Icon, ThemedText, Touchable, type IconName } from '@/components/ui';
import { formatRelativeDate } from '@/domain/dates';
import { formatCastSummary } from '@/domain/hexagramLabels';
import type { ReadingPreview } from '@/domain/readingPreview';
import { useNow } from '@/state/appState';
import { spacing, useIsStackedLayout } from '@/theme';

function Marker({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <View style={styles.marker}>
      {icon && <Icon name={icon} size={14} color="secondaryText" />}
      <ThemedText variant="detail" color="secondaryText">
        {label}
      </ThemedText>
    </View>
  );
}

interface ReadingRowProps {
  reading: ReadingPreview;
  /** Further text beneath the hexagram names. */
  children?: ReactNode;
}

/** A reading in a list. Pressing it opens the reading. */
export function ReadingRow({ reading, children }: ReadingRowProps): ReactElement {
  const now = useNow();
  const isStacked = useIsStackedLayout();
  return (
    <Touchable onPress={() => openReading(reading.id)} style={[styles.row, isStacked && styles.stackedRow]}>
      <DecorativeFigure lines={reading.lines} width={44} />
      <View style={[styles.text, !isStacked && styles.flexible]}>
        <View style={styles.details}>
          <ThemedText variant="detail" color="secondaryText">
            {formatRelativeDate(reading, now)}
          </ThemedText>
          <View style={styles.markers}>
            {reading.status === 'draft' && <Marker label="Draft" />}
            {reading.hasNotes && <Marker label="Note" icon="note" />}
            {reading.hasOutcome && <Marker label="Outcome" icon="check" />}
          </View>
        </View>
        <ThemedText variant="excerpt" numberOfLines={isStacked ? 4 : 2}>
          {reading.question}
        </ThemedText>
        <ThemedText variant="detail" color="secondaryText">
          {formatCastSummary(reading.lines)}
        </ThemedText>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.lg },
  stackedRow: { flexDirection: 'column', gap: spacing.sm },
  text: { gap: spacing.xs },
  flexible: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  markers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  marker: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
