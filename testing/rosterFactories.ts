import { randomUUID } from 'node:crypto';

import type { RosterEntry } from '@/domains/roster/entries';

import { getFutureInstant } from './factories';

export const ROSTER_EVENT_ID = randomUUID();

export function buildRosterEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return {
    id: randomUUID(),
    eventId: ROSTER_EVENT_ID,
    status: 'confirmed',
    position: null,
    checkedInAt: null,
    createdAt: getFutureInstant(-24),
    isAccountDeleted: false,
    displayName: 'Yui Abe',
    studentNo: '24L20117',
    faculty: 'Law',
    contactPhone: null,
    note: '',
    ...overrides,
  };
}
