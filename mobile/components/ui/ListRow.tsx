import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsStackedLayout } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** A control at the end of a row that is not pressable itself. */
  children?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  children,
  onPress,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const content = (
    <View style={isStacked ? styles.stackedContent : styles.content}>
      <View style={styles.titles}>
        <ThemedText color={isDestructive ? 'accent' : 'text'}>{title}</ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="detail" color="secondaryText">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {value !== undefined && (
        <ThemedText color="secondaryText" style={styles.value}>
          {value}
        </ThemedText>
      )}
      {children}
    </View>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      {content}
      {!isDestructive && <Icon name="chevronRight" size={18} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 52, paddingVertical: spacing.sm },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.xs },
  value: { flexShrink: 1, maxWidth: '100%' },
});
