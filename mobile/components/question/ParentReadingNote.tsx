import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText, Touchable } from '@/components/ui';
import { useReadingQuery } from '@/state/readings';
import { spacing } from '@/theme';

/** Names the reading that the question follows up on. */
export function ParentReadingNote({
  readingId,
  onUnlink,
}: {
  readingId: string;
  onUnlink(): void;
}): ReactElement | null {
  const { data: parentReading } = useReadingQuery(readingId);
  if (!parentReading) return null;
  return (
    <View style={styles.row}>
      <ThemedText variant="detail" color="secondaryText" numberOfLines={3} style={styles.text}>
        {`Follows up on “${parentReading.question}”`}
      </ThemedText>
      <Touchable onPress={onUnlink} style={styles.button}>
        <ThemedText variant="option">Unlink</ThemedText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
  button: { justifyContent: 'center' },
});
