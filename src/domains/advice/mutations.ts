import { deleteIfExists, fetchData, httpClient } from '@/core/api/httpClient';
import { queryClient } from '@/core/sync/queryClient';

import type { MessageValues } from './form';
import { cacheMessage, MESSAGE_LISTS_QUERY_KEY } from './queries';
import type { AdvisorMessage, MessageStatus } from './types';

function storeMessage(message: AdvisorMessage): AdvisorMessage {
  cacheMessage(message);
  void queryClient.invalidateQueries({ queryKey: MESSAGE_LISTS_QUERY_KEY });
  return message;
}

/** A retry with the same `id` updates the message that the first attempt created. */
export async function createMessage(
  id: string,
  values: MessageValues,
  status: MessageStatus,
): Promise<AdvisorMessage> {
  const body = { ...values, id, status };
  return storeMessage((await httpClient.post<AdvisorMessage>('/advisor-messages', body)).data);
}

export async function updateMessage(
  messageId: string,
  values: MessageValues,
  status: MessageStatus,
): Promise<AdvisorMessage> {
  const path = `/advisor-messages/${messageId}`;
  return storeMessage((await httpClient.patch<AdvisorMessage>(path, { ...values, status })).data);
}

export async function reloadMessage(messageId: string): Promise<AdvisorMessage> {
  return storeMessage(await fetchData<AdvisorMessage>(`/advisor-messages/${messageId}`));
}

export async function deleteDraft(messageId: string): Promise<void> {
  try {
    await deleteIfExists(`/advisor-messages/${messageId}`, 'advisor_message_not_found');
  } finally {
    void queryClient.invalidateQueries({ queryKey: MESSAGE_LISTS_QUERY_KEY });
  }
}
