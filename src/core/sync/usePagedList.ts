import { infiniteQueryOptions, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchData } from '@/core/api/httpClient';

import { queryClient } from './queryClient';
import type { QueryState } from './queryState';

/** The server pages by number or by cursor; either is null on the last page. */
interface Page<Item> {
  items: Item[];
  nextPage?: number | null;
  nextCursor?: string | null;
}

export interface PagedListOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
}

export interface PagedList<Item> extends QueryState<Item[]> {
  dataUpdatedAt: number;
  isFetchingNextPage: boolean;
  /** For a list's `onEndReached`. */
  loadNextPage(): void;
}

function getNextPageParams({ nextPage, nextCursor }: Page<unknown>): object | null {
  if (nextPage) return { page: nextPage };
  return nextCursor ? { cursor: nextCursor } : null;
}

function buildQueryOptions<Item>({ queryKey, path, params }: PagedListOptions) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) =>
      fetchData<Page<Item>>(path, { params: { ...params, ...pageParam } }),
    initialPageParam: {} as object,
    getNextPageParam: getNextPageParams,
    meta: { persistence: 'evictable' },
  });
}

/** Caches the first page for reading offline, unless the list is cached already. */
export async function prefetchPagedList(options: PagedListOptions): Promise<void> {
  if (queryClient.getQueryData(options.queryKey)) return;
  await queryClient.prefetchInfiniteQuery(buildQueryOptions(options));
}

export function usePagedList<Item extends { id: string }>(
  options: PagedListOptions,
): PagedList<Item> {
  const { data, error, refetch, dataUpdatedAt, isFetchingNextPage, hasNextPage, fetchNextPage } =
    useInfiniteQuery(buildQueryOptions<Item>(options));

  const items = useMemo(() => {
    if (!data) return undefined;
    // An item published between two requests shifts numbered pages and repeats another.
    const allItems = data.pages.flatMap((page) => page.items);
    return [...new Map(allItems.map((item) => [item.id, item])).values()];
  }, [data]);

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  return { data: items, error, refetch, dataUpdatedAt, isFetchingNextPage, loadNextPage };
}
