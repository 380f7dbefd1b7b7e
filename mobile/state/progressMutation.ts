import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ProgressListener } from '@/domain/chunks';

export type ProgressMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables> & {
  /** The completed fraction of the current run, from 0 to 1. */
  progress: number;
};

/** A mutation for long work, which reports its progress. */
export function useProgressMutation<Result, Variables = void>(
  task: (onProgress: ProgressListener, variables: Variables) => Promise<Result>,
): ProgressMutation<Result, Variables> {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: (variables: Variables) => task(setProgress, variables),
    // The variables or the result can hold a whole journal.
    gcTime: 0,
  });
  return { ...mutation, progress };
}
