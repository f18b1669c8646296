import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/core/api/errors';
import { fetchItems, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { queryClient, updateQueryData } from '@/core/sync/queryClient';
import { useRefetchOnScreenFocus } from '@/core/sync/useRefetchOnScreenFocus';
import { EVENTS_QUERY_KEY } from '@/domains/events/queries';
import type { CampusEvent } from '@/domains/events/types';

export type Feed = Schemas['FeedRead'];
export type ImportResult = Schemas['ImportResult'];

interface FeedOverview {
  feeds: Feed[];
  /** Upcoming events that have left their feed and await a decision. */
  missingEvents: CampusEvent[];
}

const FEEDS_QUERY_KEY = ['feeds'];
const POLL_INTERVAL_MS = 1_500;

async function fetchFeedOverview(): Promise<FeedOverview> {
  // In this order, so that a feed reported as refreshed has its missing events listed.
  const feeds = await fetchItems<Feed>('/feeds');
  const links = await fetchItems<Schemas['MissingEventRead']>('/feeds/missing-events');
  return { feeds, missingEvents: links.map((link) => link.event) };
}

/** Polls while a feed is refreshing. */
export function useFeedOverview(): UseQueryResult<FeedOverview> {
  useRefetchOnScreenFocus(FEEDS_QUERY_KEY);
  return useQuery({
    queryKey: FEEDS_QUERY_KEY,
    queryFn: fetchFeedOverview,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !state.error && state.data?.feeds.some((feed) => feed.isRefreshing) && POLL_INTERVAL_MS,
  });
}

export async function refreshFeed(feedId: string): Promise<void> {
  const response = await httpClient.post<Feed>(`/feeds/${feedId}/refresh`);
  await updateQueryData<FeedOverview>(FEEDS_QUERY_KEY, (overview) => ({
    ...overview,
    feeds: overview.feeds.map((feed) => (feed.id === feedId ? response.data : feed)),
  }));
}

export async function decideMissingEvent(
  eventId: string,
  decision: Schemas['DecisionCreate'],
): Promise<void> {
  try {
    await httpClient.post(`/feeds/missing-events/${eventId}/decision`, decision);
  } catch (error) {
    if (hasErrorCode(error, 'decision_not_pending')) {
      void queryClient.invalidateQueries({ queryKey: FEEDS_QUERY_KEY });
    }
    throw error;
  }
  await updateQueryData<FeedOverview>(FEEDS_QUERY_KEY, (overview) => ({
    ...overview,
    missingEvents: overview.missingEvents.filter((event) => event.id !== eventId),
  }));
  void queryClient.invalidateQueries({ queryKey: EVENTS_QUERY_KEY });
}
