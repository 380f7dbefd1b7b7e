import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui';
import { spacing, useColors } from '@/theme';

/** A progress bar, with a spinner that keeps moving through the steps that report no progress. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={fraction} />
      <ActivityIndicator aria-hidden color={colors.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.lg, paddingHorizontal: spacing.xl } });
