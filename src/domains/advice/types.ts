import type { Schemas } from '@/core/api/types';

export type AdvisorMessage = Schemas['AdvisorMessageRead'];
export type MessageStatus = Schemas['AdvisorMessageStatus'];
export type Topic = Schemas['AdvisorMessageTopic'];

export const TOPICS: Topic[] = ['entry_sheet', 'interview', 'manners', 'aptitude_test', 'other'];
