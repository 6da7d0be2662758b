import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useCore } from './core.js';

const PAGE_SIZE = 50;
const NO_ITEMS = [];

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

/** A paged list: `items` (also `data`) holds every page so far, and `loadMore` adds the next. */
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
  return { ...query, items: query.data ?? NO_ITEMS, loadMore };
};

/** A mutation that runs `act(api, input)`. Once it succeeds, what is on screen is fetched again. */
export const useServerAction = (act) => {
  const { api } = useCore();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input) => act(api, input),
    onSuccess: () => {
      queries.invalidateQueries();
    },
  });
};
