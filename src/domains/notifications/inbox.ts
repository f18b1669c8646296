import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchItems, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { updateQueryData } from '@/core/sync/queryClient';

export type InboxEntry = Schemas['NotificationRead'];

const INBOX_QUERY_KEY = ['notifications'];

export function useInbox(): UseQueryResult<InboxEntry[]> {
  return useQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: () => fetchItems<InboxEntry>('/notifications'),
    meta: { persistence: 'essential' },
  });
}

export function useUnreadIds(): string[] {
  const entries = useInbox().data ?? [];
  return entries.filter((entry) => entry.readAt === null).map((entry) => entry.id);
}

export async function markAsRead(ids: string[]): Promise<void> {
  await httpClient.post('/notifications/read', { ids });
  const readAt = new Date().toISOString();
  await updateQueryData<InboxEntry[]>(INBOX_QUERY_KEY, (entries) =>
    entries.map((entry) => (ids.includes(entry.id) ? { ...entry, readAt } : entry)),
  );
}
