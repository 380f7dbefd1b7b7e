import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { DIARY_PAGE_SIZE, listDiaryPage, type DiaryCursor, type DiaryFilter } from '@/db/diary';
import { listDueReadings, type DueReadingPage } from '@/db/dueReadings';
import { formatIsoDay } from '@/domain/dates';
import type { ReadingPreview } from '@/domain/readingPreview';
import { useNow } from './appState';
import { JOURNAL_KEY } from './journal';
import { useServices } from './services';

export type { DiaryFilter };

function flattenPages(data: InfiniteData<ReadingPreview[]>): ReadingPreview[] {
  return data.pages.flat();
}

export function useDiaryQuery(filter: DiaryFilter): UseInfiniteQueryResult<ReadingPreview[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [JOURNAL_KEY, 'diary', filter],
    queryFn: ({ pageParam }) => database.runQuery((session) => listDiaryPage(session, filter, pageParam)),
    initialPageParam: null as DiaryCursor | null,
    // A page with fewer rows than DIARY_PAGE_SIZE is the last one, and yields no cursor.
    getNextPageParam: (page): DiaryCursor | undefined => page[DIARY_PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useDueReadingsQuery(limit: number): UseQueryResult<DueReadingPage> {
  const { database } = useServices();
  const today = formatIsoDay(useNow());
  return useQuery({
    queryKey: [JOURNAL_KEY, 'due', today, limit],
    queryFn: () => database.runQuery((session) => listDueReadings(session, today, limit)),
    placeholderData: keepPreviousData,
  });
}
