import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { PARAMETER_LIMITS } from '@/core/api/generated/fieldLimits';
import { fetchData } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useIsOffline } from '@/core/connectivity';
import { useDebouncedText } from '@/core/debounce';
import type { QueryState } from '@/core/sync/queryState';
import { countCharacters } from '@/core/text';

import { parseTerms } from './folding';

export const MAX_QUERY_LENGTH = PARAMETER_LIMITS.search_content.query.maxLength;
const RESULT_RETENTION_MS = 300_000;

export interface SearchResponse {
  /** The query that `results` answer, which lags behind the input while the user types. */
  query: string;
  results: Schemas['SearchResults'];
}

export function normalizeQuery(input: string): string {
  return input.replace(/\s+/g, ' ').trim();
}

export function getQueryValidity(query: string): 'empty' | 'tooLong' | 'valid' {
  if (countCharacters(query) > MAX_QUERY_LENGTH) return 'tooLong';
  return parseTerms(query).length === 0 ? 'empty' : 'valid';
}

/** Online, the previous results stay visible until those of the valid `query` arrive. */
export function useSearch(query: string): QueryState<SearchResponse> {
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ['search', query],
    queryFn: async ({ signal }): Promise<SearchResponse> => {
      const config = { params: { query }, signal };
      return { query, results: await fetchData<Schemas['SearchResults']>('/search', config) };
    },
    enabled: useDebouncedText(query) === query && !isOffline,
    placeholderData: isOffline ? undefined : keepPreviousData,
    gcTime: RESULT_RETENTION_MS,
  });
}
