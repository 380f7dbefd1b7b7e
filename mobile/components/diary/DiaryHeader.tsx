import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TopicPicker } from '@/components/question/TopicPicker';
import { Chip, LargeTitle, SearchField, TextButton, ThemedText } from '@/components/ui';
import { describeSearchQuery } from '@/domain/searchSyntax';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';
import { countActiveFilters, type DiarySearch } from './diarySearch';

interface DiaryHeaderProps {
  search: DiarySearch;
  onChange(search: DiarySearch): void;
}

/** The title and the search field, with the filters one tap away. */
export function DiaryHeader({ search, onChange }: DiaryHeaderProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const filterCount = countActiveFilters(search);
  const searchDescription = describeSearchQuery(search.searchQuery);

  return (
    <>
      <View style={styles.titleRow}>
        <LargeTitle>Diary</LargeTitle>
        <TextButton
          label={filterCount === 0 ? 'Filter' : `${formatCount(filterCount, 'filter')} on`}
          icon="filter"
          color={filterCount === 0 ? 'secondaryText' : 'text'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.filterButton}
        />
      </View>
      <SearchField
        label="Search the diary"
        placeholder="Search words, or a hexagram like 48.5"
        value={search.searchQuery}
        onChangeText={(searchQuery) => onChange({ ...search, searchQuery })}
      />
      {searchDescription !== null && (
        <ThemedText variant="detail" color="secondaryText" style={styles.description}>
          {searchDescription}
        </ThemedText>
      )}
      {isExpanded && (
        <View style={styles.filters}>
          <TopicPicker value={search.topic} onChange={(topic) => onChange({ ...search, topic })} />
          <View style={styles.outcomeFilter}>
            <Chip
              label="Awaiting an outcome"
              isSelected={search.isAwaitingOutcome}
              onPress={() => onChange({ ...search, isAwaitingOutcome: !search.isAwaitingOutcome })}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  filterButton: { paddingHorizontal: spacing.xs },
  description: { paddingHorizontal: spacing.xs },
  filters: { gap: spacing.xs, marginBottom: -spacing.xs },
  outcomeFilter: { alignItems: 'flex-start' },
});
