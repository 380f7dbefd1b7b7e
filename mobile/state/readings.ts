import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { countReadings } from '@/db/readingSummaries';
import {
  deleteReading,
  finalizeDraft,
  finalizeExpiredDrafts,
  updateReading,
  type ReadingUpdate,
} from '@/db/readingWrites';
import { findReading, writeRecords } from '@/db/records';
import { createReading, type NewReading } from '@/domain/editing';
import type { Reading } from '@/domain/reading';
import { sanitizeText } from '@/domain/text';
import { useAppStateListener } from './appState';
import { createVersionEntry, JOURNAL_KEY, useJournalMutation } from './journal';
import { useServices } from './services';

export function useReadingQuery(readingId: string): UseQueryResult<Reading | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'reading', readingId],
    queryFn: () => database.runQuery((session) => findReading(session, readingId)),
    // An editor must start from the stored row, never from a cached copy.
    gcTime: 0,
  });
}

/** Counts all readings, drafts included. */
export function useReadingCountQuery(): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({ queryKey: [JOURNAL_KEY, 'count'], queryFn: () => database.runQuery(countReadings) });
}

export function useCreateReading(): UseMutationResult<Reading, Error, NewReading> {
  const { clock, randomSource } = useServices();
  return useJournalMutation(async (session, fields: NewReading) => {
    const reading = createReading(
      randomSource.createUuid(),
      { ...fields, question: sanitizeText(fields.question).trim() },
      createVersionEntry(randomSource),
      clock.getNow(),
    );
    await writeRecords(session, [reading]);
    return reading;
  });
}

export function useUpdateReading(): UseMutationResult<void, Error, ReadingUpdate> {
  const { clock, randomSource } = useServices();
  return useJournalMutation((session, update: ReadingUpdate) =>
    updateReading(session, update, createVersionEntry(randomSource), clock.getNow()),
  );
}

export function useDeleteReading(): UseMutationResult<void, Error, string> {
  const { clock } = useServices();
  return useJournalMutation((session, readingId: string) => deleteReading(session, readingId, clock.getNow()));
}

export function useFinalizeDraft(): UseMutationResult<void, Error, string> {
  return useJournalMutation(finalizeDraft);
}

/** Finalizes expired drafts at start-up and whenever the app returns to the foreground. */
export function useExpiredDraftFinalization(): void {
  const { clock } = useServices();
  const { mutate } = useJournalMutation((session) => finalizeExpiredDrafts(session, clock.getNow()));
  useEffect(() => mutate(), [mutate]);
  useAppStateListener('active', () => mutate());
}
