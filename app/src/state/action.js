import { useMutation } from '@tanstack/react-query';

/** One of the core's actions, for a button: `run(input)`, whether it is `busy`, and its `error`. */
export const useAction = (act) => {
  const { mutate, isPending, error } = useMutation({ mutationFn: async (input) => act(input) });
  return { run: mutate, busy: isPending, error };
};
