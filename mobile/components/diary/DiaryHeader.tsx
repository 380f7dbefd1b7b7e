import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TopicPicker } from '@/components/question/TopicPicker';
import { Chip, Icon, LargeTitle, SearchField, ThemedText, Touchable } from '@/components/ui';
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
  const filterColor = filterCount === 0 ? 'secondaryText' : 'text';
  const searchDescription = describeSearchQuery(search.searchQuery);

  return (
    <>
      <View style={styles.titleRow}>
        <LargeTitle>Diary</LargeTitle>
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.filterButton}>
          <Icon name="filter" size={18} color={filterColor} />
          <ThemedText variant="option" color={filterColor}>
            {filterCount === 0 ? 'Filter' : `${formatCount(filterCount, 'filter')} on`}
          </ThemedText>
        </Touchable>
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
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  filterButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  description: { paddingHorizontal: spacing.xs },
  filters: { gap: spacing.xs, marginBottom: -spacing.xs },
  outcomeFilter: { alignItems: 'flex-start' },
});
