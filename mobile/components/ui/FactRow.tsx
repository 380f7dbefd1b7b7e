import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsStackedLayout } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';

interface FactRowProps {
  icon: IconName;
  title: string;
  children: string;
}

/** A row of a `ListGroup` that explains one benefit or consequence. */
export function FactRow({ icon, title, children }: FactRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View accessible style={isStacked ? styles.stackedRow : styles.row}>
      <Icon name={icon} color="secondaryText" />
      <View style={styles.text}>
        <ThemedText variant="control">{title}</ThemedText>
        <ThemedText variant="explanation" color="secondaryText">
          {children}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  stackedRow: { gap: spacing.sm, paddingVertical: spacing.lg },
  text: { flexShrink: 1 },
});
