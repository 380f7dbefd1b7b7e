import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { findRelatedReadings, type RelatedReadingSet } from '@/db/relatedReadings';
import type { Reading } from '@/domain/reading';
import { JOURNAL_KEY } from './journal';
import { useServices } from './services';

export function useRelatedReadingsQuery(reading: Reading): UseQueryResult<RelatedReadingSet> {
  const { database } = useServices();
  const { id, parentReadingId, createdAt, primaryNumber, changingPositions } = reading;
  const relationFields = { id, parentReadingId, createdAt, primaryNumber, changingPositions };
  return useQuery({
    queryKey: [JOURNAL_KEY, 'related', relationFields],
    queryFn: () => database.runQuery((session) => findRelatedReadings(session, relationFields)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
