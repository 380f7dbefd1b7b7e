import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { useAnnouncement } from './announcements';
import { StatusIcon } from './StatusIcon';
import { StatusMessage } from './StatusMessage';

/** The empty state of a filtered list. It sits high enough to show above the keyboard. */
export function NoResults({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <StatusMessage illustration={<StatusIcon name="search" />} title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.xl } });
