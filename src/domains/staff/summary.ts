import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useRefetchOnScreenFocus } from '@/core/sync/useRefetchOnScreenFocus';
import { useFlags } from '@/domains/campus/queries';
import { CONSOLE_QUERY_KEY } from '@/domains/events/queries';

export type ConsoleSummary = Schemas['ConsoleSummary'];

const SUMMARY_QUERY_KEY = [...CONSOLE_QUERY_KEY, 'summary'];

/** Not persisted, since a stored result would present an earlier day's events as today's. */
export function useConsoleSummary(): UseQueryResult<ConsoleSummary> {
  useRefetchOnScreenFocus(SUMMARY_QUERY_KEY);
  // The response omits disabled features, so it depends on the flags.
  return useQuery({
    queryKey: [...SUMMARY_QUERY_KEY, useFlags()],
    queryFn: () => fetchData<ConsoleSummary>('/console/summary'),
    staleTime: 0,
  });
}
