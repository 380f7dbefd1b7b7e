import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { ChartText } from './ChartText';

/** Explains a chart's colours. Screen readers skip it, because they read the counts. */
export function Legend({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {children}
    </View>
  );
}

export function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <ChartText style={styles.label}>{label}</ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  label: { flexShrink: 1, marginLeft: spacing.xs },
});
