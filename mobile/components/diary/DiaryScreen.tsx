import type { ReactElement } from 'react';
import { QueryFallback, Screen } from '@/components/ui';
import { useReadingCountQuery } from '@/state/readings';
import { DiaryContent } from './DiaryContent';
import { DiaryMenu } from './DiaryMenu';
import { EmptyDiary } from './EmptyDiary';

export function DiaryScreen(): ReactElement {
  const countQuery = useReadingCountQuery();
  if (!countQuery.data) {
    return (
      <Screen leadingButton="menu" largeTitle="Diary" actions={<DiaryMenu />}>
        {countQuery.data === 0 ? <EmptyDiary /> : <QueryFallback query={countQuery} />}
      </Screen>
    );
  }
  return (
    <Screen leadingButton="menu" scrolledTitle="Diary" actions={<DiaryMenu />}>
      <DiaryContent />
    </Screen>
  );
}
