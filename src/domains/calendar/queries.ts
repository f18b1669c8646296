import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { updateQueryData } from '@/core/sync/queryClient';

type CalendarSubscription = Schemas['CalendarSubscriptionRead'];

const PATH = '/calendar-subscription';
const QUERY_KEY = ['calendarSubscription'];

/** Not persisted: the URL is a credential, and the query cache is not encrypted. */
export function useCalendarSubscription(): UseQueryResult<CalendarSubscription> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchData<CalendarSubscription>(PATH),
  });
}

export async function createCalendarSubscription(): Promise<void> {
  const response = await httpClient.put<CalendarSubscription>(PATH);
  await updateQueryData(QUERY_KEY, () => response.data);
}

export async function revokeCalendarSubscription(): Promise<void> {
  await httpClient.delete(PATH);
  await updateQueryData<CalendarSubscription>(QUERY_KEY, () => ({ url: null }));
}
