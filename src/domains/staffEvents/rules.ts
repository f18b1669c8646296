import moment from 'moment';

import type { CampusEvent, HostBody } from '@/domains/events/types';

const DEFAULT_DEADLINE_OFFSET_HOURS = 24;

export function isReservableHost(hostBody: HostBody): boolean {
  return hostBody === 'career_center' || hostBody === 'coop';
}

export function getDefaultDeadline(startsAt: string): string {
  return moment(startsAt).subtract(DEFAULT_DEADLINE_OFFSET_HOURS, 'hours').toISOString();
}

/** The event as students will see it. */
export function getPublishedVersion(event: CampusEvent): CampusEvent {
  return { ...event, status: 'published' };
}

/** Reservations outlive the switch that allowed them. */
export function hasRoster(event: CampusEvent): boolean {
  const reservationCount = event.occupiedCount + event.waitlistCount;
  return event.status !== 'draft' && (event.reservable || reservationCount > 0);
}

/** Keeps the duration. An end that preceded the start stays, since the start is being corrected. */
export function moveEndWithStart(
  endsAt: string,
  previousStartsAt: string,
  startsAt: string,
): string {
  const durationMs = moment(endsAt).diff(previousStartsAt);
  return durationMs < 0 ? endsAt : moment(startsAt).add(durationMs).toISOString();
}
