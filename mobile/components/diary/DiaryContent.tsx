import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, NoResults, ScreenFooter } from '@/components/ui';
import { DiaryHeader } from './DiaryHeader';
import { DiaryList } from './DiaryList';
import { countActiveFilters, EMPTY_SEARCH, type DiarySearch } from './diarySearch';
import { DueReadings } from './DueReadings';
import { ReadingRow } from './ReadingRow';

export function DiaryContent(): ReactElement {
  const [search, setSearch] = useState<DiarySearch>(EMPTY_SEARCH);
  const hasFilters = countActiveFilters(search) > 0;
  const isSearching = hasFilters || search.searchQuery.trim() !== '';

  return (
    <>
      <DiaryList
        filter={search}
        RowComponent={ReadingRow}
        header={
          <>
            <DiaryHeader search={search} onChange={setSearch} />
            {!isSearching && <DueReadings />}
          </>
        }
        emptyState={
          <NoResults
            title="No readings found"
            message={
              hasFilters
                ? 'Try turning off a filter.'
                : 'Try fewer words, a hexagram like 47, a line like 47.2, or a change like 47>16.'
            }
          />
        }
      />
      <ScreenFooter hasDivider>
        <Button label="New reading" icon="add" onPress={() => router.navigate('/new')} />
      </ScreenFooter>
    </>
  );
}
