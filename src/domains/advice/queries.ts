import { httpClient } from '@/core/api/httpClient';
import { queryClient, updateQueryData } from '@/core/sync/queryClient';
import { type ItemDetail, updateListedItem, useItemDetail } from '@/core/sync/useItemDetail';
import {
  type PagedList,
  type PagedListOptions,
  prefetchPagedList,
  usePagedList,
} from '@/core/sync/usePagedList';
import { useRefetchOnScreenFocus } from '@/core/sync/useRefetchOnScreenFocus';

import type { AdvisorMessage, MessageStatus, Topic } from './types';

export const MESSAGE_LISTS_QUERY_KEY = ['advisor-messages', 'list'];

function getDetailQueryKey(messageId: string): string[] {
  return ['advisor-messages', 'detail', messageId];
}

function getListOptions(status: MessageStatus, topic: Topic | null): PagedListOptions {
  return {
    queryKey: [...MESSAGE_LISTS_QUERY_KEY, status, topic],
    path: status === 'draft' ? '/advisor-messages/drafts' : '/advisor-messages',
    params: { topic },
  };
}

export function prefetchMessages(): Promise<void> {
  return prefetchPagedList(getListOptions('published', null));
}

export function useMessageList(
  status: MessageStatus,
  topic: Topic | null = null,
): PagedList<AdvisorMessage> {
  return usePagedList(getListOptions(status, topic));
}

/** Until a topic's own list has loaded, returns the matching messages of the unfiltered list. */
export function usePublishedMessages(topic: Topic | null): PagedList<AdvisorMessage> {
  useRefetchOnScreenFocus(MESSAGE_LISTS_QUERY_KEY);
  const unfilteredList = useMessageList('published');
  const topicList = useMessageList('published', topic);
  const matches = unfilteredList.data?.filter((message) => message.topic === topic);
  if (topicList.data || !matches?.length) return topicList;
  return { ...topicList, data: matches, dataUpdatedAt: unfilteredList.dataUpdatedAt };
}

export function useMessage(messageId: string): ItemDetail<AdvisorMessage> {
  return useItemDetail({
    id: messageId,
    queryKey: getDetailQueryKey(messageId),
    path: `/advisor-messages/${messageId}`,
    listsQueryKey: MESSAGE_LISTS_QUERY_KEY,
  });
}

export function cacheMessage(message: AdvisorMessage): void {
  const queryKey = getDetailQueryKey(message.id);
  // A response that is still in flight may predate `message`.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, message);
}

export async function markMessageRead(messageId: string): Promise<void> {
  await httpClient.put(`/advisor-messages/${messageId}/read`);
  const markRead = (message: AdvisorMessage) => ({ ...message, isRead: true });
  await updateListedItem(MESSAGE_LISTS_QUERY_KEY, messageId, markRead);
  await updateQueryData(getDetailQueryKey(messageId), markRead);
}
