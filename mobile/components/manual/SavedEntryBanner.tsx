import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecorativeFigure } from '@/components/figure/Figure';
import { Card, Icon, ThemedText, useAnnouncement } from '@/components/ui';
import type { Reading } from '@/domain/reading';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

/** Confirms the entry that "Save and add another" stored. */
export function SavedEntryBanner({ reading, savedCount }: { reading: Reading; savedCount: number }): ReactElement {
  const title = `${formatCount(savedCount, 'reading')} saved`;
  useAnnouncement(title);
  return (
    <Card style={styles.banner}>
      <DecorativeFigure lines={reading.lines} width={32} />
      <View style={styles.text}>
        <ThemedText variant="control">{title}</ThemedText>
        <ThemedText variant="detail" color="secondaryText" numberOfLines={1}>
          {reading.question}
        </ThemedText>
      </View>
      <Icon name="check" />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
