import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={styles.topSpacer} />
      <View style={styles.illustration}>{illustration}</View>
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" isCentered style={styles.message}>
        {message}
      </ThemedText>
      {children}
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.sm },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  illustration: { alignItems: 'center', marginBottom: spacing.lg },
  message: { marginHorizontal: spacing.xl, marginBottom: spacing.lg },
});
