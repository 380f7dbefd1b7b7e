import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Session } from '@/db/database';
import type { VersionEntry } from '@/domain/versions';
import type { RandomSource } from '@/services/randomSource';
import { useServices } from './services';

/** The first element of every query key whose data derives from readings. */
export const JOURNAL_KEY = 'journal';

export function invalidateJournal(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [JOURNAL_KEY] });
}

/** Returns the entry of the first save under a new random `editId`. */
export function createVersionEntry(randomSource: RandomSource): VersionEntry {
  return { editId: randomSource.createUuid().slice(-12), saveNumber: 1 };
}

/** Runs `task` in one transaction, then reloads every journal query. */
export function useJournalMutation<Variables = void, Result = void>(
  task: (session: Session, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => database.runTransaction((session) => task(session, variables)),
    onSuccess: () => void invalidateJournal(queryClient),
  });
}
