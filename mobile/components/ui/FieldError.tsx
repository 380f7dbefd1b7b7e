import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { useAnnouncement } from './announcements';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert" size={18} color="accent" />
      <ThemedText variant="explanation" color="accent" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
