import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openReading } from '@/components/shell/navigation';
import { TextButton, ThemedText, Touchable } from '@/components/ui';
import { formatRelativeDate } from '@/domain/dates';
import type { Reading } from '@/domain/reading';
import { useNow } from '@/state/appState';
import { spacing, useIsStackedLayout } from '@/theme';

interface DueReadingRowProps {
  reading: Reading;
  onDismiss(reading: Reading): void;
}

export function DueReadingRow({ reading, onDismiss }: DueReadingRowProps): ReactElement {
  const now = useNow();
  const isStacked = useIsStackedLayout();
  return (
    <View style={!isStacked && styles.row}>
      <Touchable onPress={() => openReading(reading.id)} style={[styles.text, !isStacked && styles.flexible]}>
        <ThemedText variant="excerpt" numberOfLines={isStacked ? 4 : 2}>
          {reading.question}
        </ThemedText>
        <ThemedText variant="detail" color="secondaryText">
          {formatRelativeDate(reading, now)} · How did it unfold?
        </ThemedText>
      </Touchable>
      <TextButton
        label="Dismiss"
        aria-label={`Dismiss: ${reading.question}`}
        accessibilityHint="Clears the date to look back on it"
        onPress={() => onDismiss(reading)}
        style={isStacked && styles.stackedDismissButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { gap: spacing.xs, paddingVertical: spacing.md },
  flexible: { flex: 1 },
  stackedDismissButton: { alignSelf: 'flex-end', marginBottom: spacing.sm },
});
