import { useMutation } from '@tanstack/react-query';

/**
 * Something that a button does: `run(input, onDone)`, whether it is `busy`, and then its `error` or
 * its `result`, until `reset`.
 */
export const useAction = (act) => {
  const mutation = useMutation({ mutationFn: async (input) => act(input) });
  return {
    run: (input, onSuccess) => mutation.mutate(input, { onSuccess }),
    busy: mutation.isPending,
    error: mutation.error,
    result: mutation.data,
    reset: mutation.reset,
  };
};
