import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

type MutationState<Result, Variables> = Pick<
  UseMutationResult<Result, Error, Variables>,
  'data' | 'variables' | 'isPending' | 'isError'
>;

/** A mutation that ignores calls while it runs, so that a double tap acts once. */
export function useExclusiveMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): MutationState<Result, Variables> & { mutate(variables: Variables): void } {
  // `isPending` changes only on a later render.
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn,
    onSettled() {
      isRunning.current = false;
    },
  });

  function mutate(variables: Variables): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(variables);
  }

  return { ...mutation, mutate };
}
