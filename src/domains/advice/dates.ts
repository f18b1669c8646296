import { formatDate } from '@/core/dates';
import { groupIntoSections, type SectionItem } from '@/core/sections';

import type { AdvisorMessage } from './types';

/** The instant by which the server sorts: publication, or the last edit of a draft. */
export function getMessageDate(message: AdvisorMessage): string {
  return (message.status === 'published' && message.publishedAt) || message.updatedAt;
}

export function groupMessagesByMonth(
  messages: AdvisorMessage[],
): SectionItem<string, AdvisorMessage>[] {
  return groupIntoSections(messages, (message) => formatDate(getMessageDate(message), 'month'));
}
