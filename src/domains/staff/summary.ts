import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/core/api/errors';
import { fetchData } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { queryClient } from '@/core/sync/queryClient';
import { useRefetchOnScreenFocus } from '@/core/sync/useRefetchOnScreenFocus';
import { useFlags } from '@/domains/campus/queries';
import { CONSOLE_QUERY_KEY } from '@/domains/events/queries';
import { PROFILE_QUERY_KEY } from '@/domains/profile/queries';

export type ConsoleSummary = Schemas['ConsoleSummary'];

const SUMMARY_QUERY_KEY = [...CONSOLE_QUERY_KEY, 'summary'];

async function fetchSummary(): Promise<ConsoleSummary> {
  try {
    return await fetchData<ConsoleSummary>('/console/summary');
  } catch (error) {
    // The role was revoked; the refreshed profile removes the console.
    if (hasErrorCode(error, 'forbidden')) {
      void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    }
    throw error;
  }
}

/** Not persisted, since a stored result would present an earlier day's events as today's. */
export function useConsoleSummary(): UseQueryResult<ConsoleSummary> {
  useRefetchOnScreenFocus(SUMMARY_QUERY_KEY);
  // The response omits disabled features, so it depends on the flags.
  return useQuery({ queryKey: [...SUMMARY_QUERY_KEY, useFlags()], queryFn: fetchSummary });
}
