import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { useAnnouncement } from './announcements';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** Stands in a list's place when a search finds nothing. It sits high enough to show above the keyboard. */
export function NoResults({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Icon name="search" size={36} color="outline" />
      <ThemedText role="heading" variant="section" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" isCentered>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xl, padding: spacing.xxl },
});
