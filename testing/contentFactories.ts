import { randomUUID } from 'node:crypto';

import type { AdvisorMessage } from '@/domains/advice/types';
import type { Article } from '@/domains/articles/queries';

import { getFutureInstant } from './factories';

/** A published, unread message. */
export function buildMessage(overrides: Partial<AdvisorMessage> = {}): AdvisorMessage {
  return {
    id: randomUUID(),
    title: 'One episode is enough',
    body: 'Choose one afternoon.',
    excerpt: 'The excerpt.',
    topic: 'entry_sheet',
    status: 'published',
    authorName: 'Mariko Ueda',
    isRead: false,
    readingMinutes: 2,
    version: 1,
    publishedAt: getFutureInstant(-24),
    updatedAt: getFutureInstant(-24),
    ...overrides,
  };
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: randomUUID(),
    title: 'Interview suits on sale',
    body: 'Members get 20% off.',
    excerpt: 'The excerpt.',
    hostBody: 'coop',
    sourceUrl: 'https://career.test/suits',
    publishedAt: getFutureInstant(-24),
    ...overrides,
  };
}
