import type { Page } from '@contact-center/contract/api';
import { QueryClient, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { api } from './client';
import { ApiError, showDone, showError } from './errors';
import { listCache, readCached, writeCached } from './list-cache';
import { useSession } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', staleTime: 2000 },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches whatever is on screen whose path starts with one of these, or everything. */
export function refresh(...prefixes: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) =>
      prefixes.length === 0 || prefixes.some((prefix) => String(path).startsWith(prefix)),
  });
}

/** Drops every stored answer and asks again, as after erasing someone. */
export function forgetEverything(): void {
  listCache.setState({ entries: [] });
  queryClient.removeQueries({ type: 'inactive' });
  void refresh();
}

const isDenied = (error: unknown) => error instanceof ApiError && [403, 404].includes(error.status);

interface ReadOptions {
  /** False keeps it off the device, as for secrets and searches. */
  cache?: boolean;
}

async function fetchAndKeep<Data>(path: string, params: object | undefined, cacheKey?: string) {
  const { token } = useSession.getState();
  try {
    const data = await api.get<Data>(path, params);
    if (cacheKey && token === useSession.getState().token) writeCached(cacheKey, data);
    return data;
  } catch (error) {
    if (cacheKey && isDenied(error)) writeCached(cacheKey);
    throw error;
  }
}

const cacheKeyOf = (
  path: string | null,
  params: object | undefined,
  { cache = true }: ReadOptions,
) =>
  cache && path && !(params && 'q' in params && params.q)
    ? `${path} ${JSON.stringify(params ?? {})}`
    : undefined;

/** One GET. A null path waits. */
export function useRecord<Data>(path: string | null, params?: object, options: ReadOptions = {}) {
  const cacheKey = cacheKeyOf(path, params, options);
  const { data, error, refetch } = useQuery<Data>({
    queryKey: [path, params ?? {}],
    enabled: path !== null,
    queryFn: () => fetchAndKeep<Data>(path ?? '', params, cacheKey),
    initialData: () => (cacheKey ? readCached<Data>(cacheKey) : undefined),
    initialDataUpdatedAt: 0,
  });
  return { data: isDenied(error) ? undefined : data, error, reload: refetch };
}

/** Shows a record that a write or the socket brought, without a refetch. */
export function setRecord<Data>(path: string, data: Data): void {
  queryClient.setQueryData([path, {}], data);
  writeCached(`${path} {}`, data);
}

/** A paged list, for `PagedList`. `items` is undefined until something is known. */
export function useList<Item>(path: string | null, params?: object, options: ReadOptions = {}) {
  const cacheKey = cacheKeyOf(path, params, options);
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [path, params ?? {}, 'pages'],
    enabled: path !== null,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) =>
      fetchAndKeep<Page<Item>>(path ?? '', { ...params, cursor }, cursor ? undefined : cacheKey),
    getNextPageParam: ({ nextCursor }) => nextCursor,
    initialData: () => {
      const page = cacheKey && readCached<Page<Item>>(cacheKey);
      return page ? { pages: [page], pageParams: [undefined] } : undefined;
    },
    initialDataUpdatedAt: 0,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const canLoadMore = hasNextPage && !isFetching && !error;
  const loadMore = canLoadMore ? fetchNextPage : undefined;
  return { items: isDenied(error) ? undefined : items, error, reload: refetch, loadMore };
}

/** Every page of a list, for pickers. */
export function useWholeList<Item>(path: string | null, params?: object) {
  const list = useList<Item>(path, { ...params, limit: 100 });
  const { loadMore } = list;
  useEffect(() => void loadMore?.(), [loadMore, list.items]);
  return list;
}

interface ActionOptions<Result> {
  /** Path prefixes to refetch afterwards. */
  refresh?: string[];
  /** A toast for success. */
  done?: string;
  onDone?: (result: Result) => void;
}

/** A write behind a button: `run` starts it, and a failure shows as a toast. */
export function useAction<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  options: ActionOptions<Result> = {},
) {
  // `busy` changes only with the next render, which a second tap can beat.
  const running = useRef(new Set<Input>()).current;
  const { mutate, isPending } = useMutation({
    mutationFn: async (input: Input) => {
      try {
        return await write(input);
      } finally {
        running.delete(input);
      }
    },
    onError: showError,
    onSuccess: (result) => {
      if (options.done) showDone(options.done);
      options.onDone?.(result);
    },
    onSettled: () => options.refresh && refresh(...options.refresh),
  });
  const run = (input: Input) => {
    if (running.has(input)) return;
    running.add(input);
    mutate(input);
  };
  return { run, busy: isPending };
}
