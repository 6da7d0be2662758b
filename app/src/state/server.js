import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAction } from './action.js';
import { useCore } from './core.js';

const PAGE_SIZE = 50;

const joinPages = ({ pages }) => pages.flat();

/** A query of `GET path`, cached under `[path, params]`. `options` are react-query's. */
export const useServerData = (path, params, options) => {
  const { api } = useCore();
  return useQuery({
    queryKey: [path, params],
    queryFn: async () => (await api.get(path, { params })).data,
    ...options,
  });
};

/** A paged list: `data` holds every page so far, and `loadMore` adds the next. */
export const usePagedServerData = (path, params, options) => {
  const { api } = useCore();
  const limit = params?.limit ?? PAGE_SIZE;
  const query = useInfiniteQuery({
    queryKey: [path, params, 'paged'],
    queryFn: async ({ pageParam }) =>
      (await api.get(path, { params: { ...params, limit, before: pageParam } })).data,
    initialPageParam: undefined,
    getNextPageParam: (page) => (page.length < limit ? undefined : page.at(-1).cursor),
    select: joinPages,
    ...options,
  });
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };
  return { ...query, loadMore };
};

/** An action (see `useAction`) that runs `act(api, input)`, then fetches what is on screen again. */
export const useServerAction = (act) => {
  const { api } = useCore();
  const queries = useQueryClient();
  return useAction(async (input) => {
    const { data } = await act(api, input);
    queries.invalidateQueries();
    return data;
  });
};
