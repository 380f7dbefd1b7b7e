import type { ReactElement } from 'react';
import { GroupedReadingList } from '@/components/diary/GroupedReadingList';
import { ReadingOutcomeRow } from '@/components/diary/ReadingOutcomeRow';
import { HexagramListTitle } from '@/components/hexagrams/HexagramListTitle';
import { NoResults, QueryFallback, Screen } from '@/components/ui';
import type { Reading } from '@/domain/reading';
import type { EarlierReading } from '@/domain/readingPreview';
import { useRelatedReadingsQuery } from '@/state/relatedReadings';

function formatGroupTitle({ sharedPositions }: EarlierReading): string {
  return sharedPositions.length > 0 ? 'Sharing a changing line' : 'Sharing the hexagram';
}

export function EarlierReadingsScreen({ reading }: { reading: Reading }): ReactElement {
  const query = useRelatedReadingsQuery(reading);
  return (
    <Screen leadingButton="back" title="Earlier readings">
      {query.data ? (
        <GroupedReadingList
          readings={query.data.earlierReadings}
          isSameGroup={(first, second) => formatGroupTitle(first) === formatGroupTitle(second)}
          formatGroupTitle={formatGroupTitle}
          renderRow={(earlierReading) => <ReadingOutcomeRow reading={earlierReading} />}
          header={<HexagramListTitle lines={reading.lines} />}
          emptyState={
            <NoResults title="No earlier readings" message="This was the first time you cast this hexagram." />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
