import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsStackedLayout } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** A control at the end of a row that is not pressable itself. */
  children?: ReactNode;
  onPress?(): void;
  /** The icon at the end of a pressable row. */
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  children,
  onPress,
  icon = 'chevronRight',
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const enabledColor = isDestructive ? 'accent' : 'text';
  const content = (
    <View style={isStacked ? styles.stackedContent : styles.content}>
      <View style={styles.titles}>
        <ThemedText color={isDisabled ? 'secondaryText' : enabledColor}>{title}</ThemedText>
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
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={[styles.row, styles.opaque]}>
      {content}
      {!isDestructive && <Icon name={icon} size={18} color={isDisabled ? 'divider' : 'secondaryText'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 52, paddingVertical: spacing.sm },
  // A disabled row stays legible, because its subtitle may say why it is disabled.
  opaque: { opacity: 1 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.xs },
  value: { flexShrink: 1, maxWidth: '100%' },
});
