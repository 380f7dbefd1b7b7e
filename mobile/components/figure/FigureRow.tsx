import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsStackedLayout } from '@/theme';

/** A small figure with its text beside it, or beneath it at large text sizes. */
export function FigureRow({ figure, children }: { figure: ReactElement; children: ReactNode }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {figure}
      <View style={!isStacked && styles.flexible}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  flexible: { flex: 1 },
});
