import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '@/api/client';
import {
  requestCoaching,
  requestFollowups,
  requestInterpretation,
  type CareNotice,
  type CoachRequest,
  type CoachResponse,
} from '@/api/generation';
import { findInterpretation, replaceInterpretation } from '@/domain/generatedText';
import type { Interpretation, Reading } from '@/domain/reading';
import { useIsOnline } from './network';
import { useUpdateReading } from './readings';
import { useServices } from './services';
import { useAuthenticatedRequest, useIsSignedIn } from './session';

export type GenerationAvailability = 'available' | 'offline' | 'signedOut';
export type TextGeneration = UseMutationResult<CareNotice | null, Error, void>;

export function useGenerationAvailability(): GenerationAvailability {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  if (!isOnline) return 'offline';
  return isSignedIn ? 'available' : 'signedOut';
}

export function isDailyLimitError(error: Error): boolean {
  return error instanceof ApiError && error.status === 429;
}

export function useCoach(): UseMutationResult<CoachResponse, Error, CoachRequest> {
  const sendRequest = useAuthenticatedRequest();
  return useMutation({ mutationFn: (request) => requestCoaching(sendRequest, request) });
}

/** Generates the text of `kind` and attaches it to `reading`. The mutation's data is the response's notice. */
export function useTextGeneration(reading: Reading, kind: Interpretation['kind']): TextGeneration {
  const { clock, randomSource } = useServices();
  const sendRequest = useAuthenticatedRequest();
  const update = useUpdateReading();

  async function attachText(text: string): Promise<void> {
    const interpretations = replaceInterpretation(reading, {
      id: randomSource.createUuid(),
      readingId: reading.id,
      kind,
      text,
      lines: reading.lines,
      createdAt: clock.getNow().toISOString(),
    });
    await update.mutateAsync({ reading, changes: { interpretations } });
  }

  return useMutation({
    async mutationFn() {
      const { text, notice } =
        kind === 'custom'
          ? await requestInterpretation(sendRequest, reading, findInterpretation(reading, kind)?.text)
          : await requestFollowups(sendRequest, reading);
      // A support message is not an interpretation, so it is shown and not stored.
      if (notice?.kind !== 'crisis') await attachText(text);
      return notice;
    },
  });
}
