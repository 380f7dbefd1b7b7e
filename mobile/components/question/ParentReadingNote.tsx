import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton, ThemedText } from '@/components/ui';
import { useReadingQuery } from '@/state/readings';
import { spacing } from '@/theme';

interface ParentReadingNoteProps {
  readingId: string;
  onUnlink(): void;
}

/** Names the reading that the question follows up on. */
export function ParentReadingNote({ readingId, onUnlink }: ParentReadingNoteProps): ReactElement | null {
  const { data: parentReading } = useReadingQuery(readingId);
  if (!parentReading) return null;
  return (
    <View style={styles.row}>
      <ThemedText variant="detail" color="secondaryText" numberOfLines={3} style={styles.text}>
        {`Follows up on “${parentReading.question}”`}
      </ThemedText>
      <TextButton label="Unlink" onPress={onUnlink} />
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
});
