import { useQueryClient } from '@tanstack/react-query';
import { deleteAllData } from '@/db/bulkDeletion';
import { FORM_DRAFT_KEY } from './formDrafts';
import { JOURNAL_KEY } from './journal';
import { useProgressMutation, type ProgressMutation } from './progressMutation';
import { useServices } from './services';
import { useIsSignedIn } from './session';

export function useDeleteAllData(): ProgressMutation<void> {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  return useProgressMutation(async (onProgress) => {
    await database.runTransaction((session) => deleteAllData(session, { isSignedIn, now: clock.getNow(), onProgress }));
    // Resetting, unlike invalidating, also drops cached text, which a screen would show while it reloads.
    for (const key of [JOURNAL_KEY, FORM_DRAFT_KEY]) void queryClient.resetQueries({ queryKey: [key] });
  });
}
