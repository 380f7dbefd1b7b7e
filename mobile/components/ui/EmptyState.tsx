import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface EmptyStateProps extends StatusMessageProps {
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show. */
export function EmptyState({ children, ...messageProps }: EmptyStateProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={styles.topSpacer} />
      <StatusMessage isLarge {...messageProps} />
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  topSpacer: { flexGrow: 1 },
  actions: { flexGrow: 2, gap: spacing.sm, marginTop: spacing.lg },
});
