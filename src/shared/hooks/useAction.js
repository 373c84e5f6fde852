import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Something that a person sets off: `{run, retry, reset, busy, error}`. A second tap while it runs does nothing.
 * `onDone(result, input)` is skipped if they have left the screen by then.
 */
export function useAction(work, onDone) {
  const running = useRef(false);
  const mutation = useMutation({
    mutationFn: (input) => work(input),
    onSettled() {
      running.current = false;
    },
  });

  function run(input) {
    if (running.current) return;
    running.current = true;
    mutation.mutate(input, { onSuccess: (result) => onDone?.(result, input) });
  }

  return {
    run,
    retry: () => run(mutation.variables),
    reset: mutation.reset,
    busy: mutation.isPending,
    error: mutation.error,
  };
}
