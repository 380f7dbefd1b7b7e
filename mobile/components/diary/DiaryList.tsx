import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/ui';
import { formatMonth, isSameLocalMonth } from '@/domain/dates';
import type { ReadingPreview } from '@/domain/readingPreview';
import { useDiaryQuery, type DiaryFilter } from '@/state/diary';
import { spacing } from '@/theme';
import { GroupedReadingList } from './GroupedReadingList';

interface DiaryListProps {
  filter: DiaryFilter;
  RowComponent: ComponentType<{ reading: ReadingPreview }>;
  header: ReactElement;
  emptyState: ReactElement;
}

/** The readings that match `filter`, by month, loaded a page at a time. */
export function DiaryList({ filter, RowComponent, header, emptyState }: DiaryListProps): ReactElement {
  const query = useDiaryQuery(filter);
  const fallback = (
    <View style={styles.fallback}>
      <QueryFallback query={query} />
    </View>
  );
  return (
    <GroupedReadingList<ReadingPreview>
      readings={query.data ?? []}
      isSameGroup={isSameLocalMonth}
      formatGroupTitle={formatMonth}
      renderRow={(reading) => <RowComponent reading={reading} />}
      header={header}
      emptyState={query.data ? emptyState : fallback}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

const styles = StyleSheet.create({ fallback: { paddingTop: spacing.xxl } });
