import type { ReactElement } from 'react';
import { QueryFallback, Screen } from '@/components/ui';
import { useReadingCountQuery } from '@/state/readings';
import { DiaryContent } from './DiaryContent';
import { DiaryMenu } from './DiaryMenu';
import { EmptyDiary } from './EmptyDiary';

function DiaryBody(): ReactElement {
  const countQuery = useReadingCountQuery();
  if (countQuery.data === undefined) return <QueryFallback query={countQuery} />;
  return countQuery.data === 0 ? <EmptyDiary /> : <DiaryContent />;
}

export function DiaryScreen(): ReactElement {
  return (
    <Screen leadingButton="menu" actions={<DiaryMenu />}>
      <DiaryBody />
    </Screen>
  );
}
