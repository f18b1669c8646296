import { type InfiniteData, type QueryKey, useQuery } from '@tanstack/react-query';

import { fetchData } from '@/core/api/httpClient';
import type { ItemList } from '@/core/api/types';

import { queryClient, updateQueryData } from './queryClient';
import { type QueryState, withoutRefusedData } from './queryState';

type PagedData<Item> = InfiniteData<ItemList<Item>>;

interface ItemCopy<Item> {
  queryKey: QueryKey;
  item: Item | undefined;
  updatedAt: number;
}

interface ItemDetailOptions {
  id: string;
  queryKey: QueryKey;
  path: string;
  /** The common prefix of the `usePagedList` queries that hold complete items. */
  listsQueryKey: QueryKey;
}

export interface ItemDetail<Item> extends QueryState<Item> {
  dataUpdatedAt: number;
}

function findListedCopies<Item extends { id: string }>(
  listsQueryKey: QueryKey,
  id: string,
): ItemCopy<Item>[] {
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey: listsQueryKey })
    .map(([queryKey, data]) => ({
      queryKey,
      item: data?.pages.flatMap((page) => page.items).find((item) => item.id === id),
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .filter((copy) => copy.item);
}

/** Returns the newest cached copy of an item at once, and refreshes it from `path`. */
export function useItemDetail<Item extends { id: string }>(
  options: ItemDetailOptions,
): ItemDetail<Item> {
  const { id, queryKey, path, listsQueryKey } = options;
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey,
    queryFn: () => fetchData<Item>(path),
    staleTime: 0,
    meta: { persistence: 'evictable' },
  });
  const { item, updatedAt } = findListedCopies<Item>(listsQueryKey, id).reduce(
    (newest, copy) => (copy.updatedAt > newest.updatedAt ? copy : newest),
    { queryKey, item: data, updatedAt: dataUpdatedAt },
  );
  return { ...withoutRefusedData({ data: item, error, refetch }), dataUpdatedAt: updatedAt };
}

/** Applies a write that the server has accepted to each cached list that holds the item. */
export async function updateListedItem<Item extends { id: string }>(
  listsQueryKey: QueryKey,
  id: string,
  update: (item: Item) => Item,
): Promise<void> {
  const updatePage = (page: ItemList<Item>) => ({
    ...page,
    items: page.items.map((item) => (item.id === id ? update(item) : item)),
  });
  const updates = findListedCopies(listsQueryKey, id).map(({ queryKey }) =>
    updateQueryData<PagedData<Item>>(queryKey, (data) => ({
      ...data,
      pages: data.pages.map(updatePage),
    })),
  );
  await Promise.all(updates);
}
