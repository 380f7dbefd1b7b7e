import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { DIARY_PAGE_SIZE, listDiaryPage, type DiaryCursor, type DiaryFilter } from '@/db/diary';
import type { ReadingSummary } from '@/domain/reading';
import { JOURNAL_KEY } from './journal';
import { useServices } from './services';

function flattenPages(data: InfiniteData<ReadingSummary[]>): ReadingSummary[] {
  return data.pages.flat();
}

export function useDiaryQuery(filter: DiaryFilter): UseInfiniteQueryResult<ReadingSummary[]> {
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
