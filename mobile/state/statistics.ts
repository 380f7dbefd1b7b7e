import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { loadStatistics } from '@/db/statistics';
import type { Statistics } from '@/domain/statistics';
import { getCurrentDay } from '@/domain/statistics/epochDays';
import { useNow } from './appState';
import { JOURNAL_KEY } from './journal';
import { useServices } from './services';

export function useStatisticsQuery(): UseQueryResult<Statistics> {
  const { database } = useServices();
  const currentDay = getCurrentDay(useNow());
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'statistics', currentDay],
    queryFn: () => database.runQuery((session) => loadStatistics(session, currentDay)),
    placeholderData: keepPreviousData,
    // The drawer keeps its screens mounted, so every write on another screen would otherwise scan the journal.
    enabled: isFocused,
  });
}
