import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { deleteAllData } from '@/db/bulkDeletion';
import { clearCachedFormDrafts } from './formDrafts';
import { JOURNAL_KEY } from './journal';
import { useProgressMutation, type ProgressMutation } from './progressMutation';
import { useServices } from './services';
import { useIsSignedIn } from './session';

/** Unlike `invalidateJournal`, also drops the cached text, which a screen would show while it reloads. */
export function clearCachedJournal(queryClient: QueryClient): void {
  clearCachedFormDrafts(queryClient);
  void queryClient.resetQueries({ queryKey: [JOURNAL_KEY] });
}

export function useDeleteAllData(): ProgressMutation<void> {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  return useProgressMutation(async (onProgress) => {
    await database.runTransaction((session) => deleteAllData(session, { isSignedIn, now: clock.getNow(), onProgress }));
    clearCachedJournal(queryClient);
  });
}
