import { updateStoredList, useStoredList } from '@/core/sync/storedLists';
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
  return {
    queries: useStoredList(userId, STORAGE_NAME),
    addQuery: (query) =>
      void updateStoredList(userId, STORAGE_NAME, (queries) => prependQuery(queries, query)),
    replaceQueries: (queries) => void updateStoredList(userId, STORAGE_NAME, () => queries),
  };
}
