import { randomUUID } from 'node:crypto';

import type { CampusEvent } from '@/domains/events/types';
import type { Reservation } from '@/domains/reservations/rules';
import type { Session, User } from '@/domains/session/store';

export const HOUR_MS = 3_600_000;

export function getFutureInstant(hours: number) {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

export function buildSession(overrides: Partial<User> = {}): Session {
  return {
    sessionToken: randomUUID(),
    user: {
      id: randomUUID(),
      email: 'hana@example.ac.jp',
      displayName: 'Hana Sato',
      studentNo: '24E10582',
      faculty: 'Economics',
      gradYear: new Date().getFullYear() + 1,
      role: 'student',
      reminderTime: '18:00',
      pushEnabled: true,
      locale: 'en',
      createdAt: getFutureInstant(0),
      isProfileComplete: true,
      ...overrides,
    },
  };
}

/** A published, reservable one-hour event, three days ahead unless `startsAt` is given. */
export function buildEvent(overrides: Partial<CampusEvent> = {}): CampusEvent {
  const startsAt = overrides.startsAt ?? getFutureInstant(72);
  const addHours = (hours: number) =>
    new Date(Date.parse(startsAt) + hours * HOUR_MS).toISOString();
  return {
    id: randomUUID(),
    title: 'Mock interview',
    description: '',
    hostBody: 'coop',
    venue: 'Main Hall',
    onlineUrl: null,
    sourceUrl: null,
    startsAt,
    endsAt: addHours(1),
    allDay: false,
    appOnly: false,
    reservable: true,
    capacity: 20,
    remainingCapacity: 12,
    occupiedCount: 8,
    waitlistCount: 0,
    reserveDeadline: addHours(-24),
    hasCustomDeadline: false,
    status: 'published',
    cancelReason: null,
    version: 1,
    updatedAt: getFutureInstant(0),
    ...overrides,
  };
}

export function buildReservation(
  event: CampusEvent,
  overrides: Partial<Reservation> = {},
): Reservation {
  return {
    id: randomUUID(),
    eventId: event.id,
    status: 'confirmed',
    position: null,
    contactPhone: null,
    note: '',
    createdAt: getFutureInstant(0),
    ...overrides,
  };
}
