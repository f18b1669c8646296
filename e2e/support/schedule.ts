import { randomUUID } from 'node:crypto';

import { getFutureInstant } from '@testing/factories';

import type { Account } from './api';

/** A one-hour plan three days ahead. */
export function createScheduleItem(account: Account, overrides: object = {}) {
  return account.request('PUT', `/schedule-items/${randomUUID()}`, {
    title: 'First interview',
    startsAt: getFutureInstant(72),
    endsAt: getFutureInstant(73),
    ...overrides,
  });
}

export async function listScheduleTitles(account: Account): Promise<string[]> {
  const { items } = await account.request('GET', '/schedule-items');
  return items.map(({ title }: { title: string }) => title);
}
