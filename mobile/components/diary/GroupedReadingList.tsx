import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider, ThemedText, useHeaderScrollHandler } from '@/components/ui';
import type { ReadingPreview } from '@/domain/readingPreview';
import { createThemedStyles, radius, spacing } from '@/theme';

interface GroupedReadingListProps<Item> {
  readings: Item[];
  isSameGroup(first: Item, second: Item): boolean;
  formatGroupTitle(firstReading: Item): string;
  renderRow(reading: Item): ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** Draws each group as one card. A row is a slice of that card, so that a long group is virtualized row by row. */
export function GroupedReadingList<Item extends ReadingPreview>({
  readings,
  isSameGroup,
  formatGroupTitle,
  renderRow,
  header,
  emptyState,
  onEndReached,
}: GroupedReadingListProps<Item>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleScroll = useHeaderScrollHandler();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isInGroup = (neighbor?: Item): boolean => neighbor !== undefined && isSameGroup(item, neighbor);
    const isFirst = !isInGroup(readings[index - 1]);
    const isLast = !isInGroup(readings[index + 1]);
    return (
      <View style={styles.inset}>
        {isFirst && (
          <ThemedText role="heading" variant="label" color="secondaryText" style={styles.groupTitle}>
            {formatGroupTitle(item)}
          </ThemedText>
        )}
        <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
          {renderRow(item)}
          {!isLast && <Divider />}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={readings}
      keyExtractor={(reading) => reading.id}
      renderItem={renderItem}
      ListHeaderComponent={<View style={[styles.inset, styles.header]}>{header}</View>}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      onScroll={handleScroll}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      // The default keeps the old first row in view, which would hide a new reading above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  inset: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  groupTitle: { marginTop: spacing.lg + spacing.xs, marginBottom: spacing.sm, marginLeft: spacing.xs },
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  cardTop: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  cardBottom: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
