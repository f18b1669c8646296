import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { queryClient } from '@/core/sync/queryClient';
import { readUserItem, writeUserItem } from '@/core/sync/userStorage';
import { useUser } from '@/domains/session/store';

import { foldText } from './folding';

const STORAGE_NAME = 'recentQueries.v1';
const MAX_QUERY_COUNT = 8;

interface RecentQueries {
  /** Newest first. */
  queries: string[];
  addQuery(query: string): void;
  replaceQueries(queries: string[]): void;
}

/** Puts `query` first, in place of an entry that differs only in what search folds. */
export function prependQuery(queries: string[], query: string): string[] {
  const foldedQuery = foldText(query).text;
  const otherQueries = queries.filter((other) => foldText(other).text !== foldedQuery);
  return [query, ...otherQueries].slice(0, MAX_QUERY_COUNT);
}

export function useRecentQueries(): RecentQueries {
  const userId = useUser().id;
  const queryKey = ['recent-queries', userId];
  const { data: queries = [] } = useQuery({
    queryKey,
    queryFn: async () =>
      z.array(z.string()).parse((await readUserItem(userId, STORAGE_NAME)) ?? []),
    staleTime: Infinity,
  });

  function replaceQueries(nextQueries: string[]): void {
    queryClient.setQueryData(queryKey, nextQueries);
    writeUserItem(userId, STORAGE_NAME, nextQueries).catch((error: unknown) =>
      console.warn(`writing name=${STORAGE_NAME} failed:`, error),
    );
  }

  return {
    queries,
    addQuery: (query) => replaceQueries(prependQuery(queries, query)),
    replaceQueries,
  };
}
