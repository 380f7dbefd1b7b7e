import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { countHexagramReadings, type HexagramCounts } from '@/db/hexagramCounts';
import { JOURNAL_KEY } from './journal';
import { useServices } from './services';

export function useHexagramCountsQuery(hexagramNumber: number): UseQueryResult<HexagramCounts> {
  const { database } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'hexagramCounts', hexagramNumber],
    queryFn: () => database.runQuery((session) => countHexagramReadings(session, hexagramNumber)),
    gcTime: 0,
  });
}
