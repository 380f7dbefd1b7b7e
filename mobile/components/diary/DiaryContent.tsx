import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, LargeTitle, NoResults, QueryFallback, ScreenFooter, SearchField } from '@/components/ui';
import { useDiaryQuery } from '@/state/diary';
import { spacing } from '@/theme';
import { DiaryList } from './DiaryList';

export function DiaryContent(): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const diaryQuery = useDiaryQuery({ searchQuery });
  if (!diaryQuery.data) return <QueryFallback query={diaryQuery} />;

  return (
    <>
      <DiaryList
        readings={diaryQuery.data}
        onEndReached={() => diaryQuery.hasNextPage && diaryQuery.fetchNextPage({ cancelRefetch: false })}
        header={
          <View style={styles.header}>
            <LargeTitle>Diary</LargeTitle>
            <SearchField
              label="Search the diary"
              placeholder="Search questions and notes"
              value={searchQuery}
              onChangeText={setSearchQuery}
            />
          </View>
        }
        emptyState={<NoResults title="No readings found" message="Try fewer words, or another spelling." />}
      />
      <ScreenFooter>
        <Button label="New reading" icon="add" onPress={() => router.navigate('/new')} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingHorizontal: spacing.lg } });
