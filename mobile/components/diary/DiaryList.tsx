import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, ThemedText } from '@/components/ui';
import { formatMonth, isSameLocalMonth } from '@/domain/dates';
import type { ReadingSummary } from '@/domain/reading';
import { createThemedStyles, radius, spacing } from '@/theme';
import { ReadingRow } from './ReadingRow';

interface DiaryItem {
  reading: ReadingSummary;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
}

function groupByMonth(readings: ReadingSummary[]): DiaryItem[] {
  return readings.map((reading, index) => ({
    reading,
    isFirstInMonth: index === 0 || !isSameLocalMonth(reading, readings[index - 1]),
    isLastInMonth: index === readings.length - 1 || !isSameLocalMonth(reading, readings[index + 1]),
  }));
}

/** A slice of its month's card, so that a long month is virtualized row by row. */
function DiaryListItem({ reading, isFirstInMonth, isLastInMonth }: DiaryItem): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {isFirstInMonth && (
        <ThemedText role="heading" variant="label" color="secondaryText" style={styles.month}>
          {formatMonth(reading)}
        </ThemedText>
      )}
      <View style={[styles.card, isFirstInMonth && styles.cardTop, isLastInMonth && styles.cardBottom]}>
        <ReadingRow reading={reading} />
        {!isLastInMonth && <Divider />}
      </View>
    </View>
  );
}

interface DiaryListProps {
  readings: ReadingSummary[];
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached(): void;
}

export function DiaryList({ readings, header, emptyState, onEndReached }: DiaryListProps): ReactElement {
  const items = useMemo(() => groupByMonth(readings), [readings]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.reading.id}
      renderItem={({ item }) => <DiaryListItem {...item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The default keeps the old first row in view, which would hide a new reading above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingHorizontal: spacing.lg },
  month: { marginTop: spacing.xl, marginBottom: spacing.sm, marginLeft: spacing.xs },
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  cardTop: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  cardBottom: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
