import moment from 'moment';

import type { CampusEvent, HostBody } from '@/domains/events/types';

const DEFAULT_DEADLINE_OFFSET_HOURS = 24;

export function isReservableHost(hostBody: HostBody): boolean {
  return hostBody === 'career_center' || hostBody === 'coop';
}

export function getDefaultDeadline(startsAt: string): string {
  return moment(startsAt).subtract(DEFAULT_DEADLINE_OFFSET_HOURS, 'hours').toISOString();
}

export function countReservations(event: CampusEvent): number {
  return event.occupiedCount + event.waitlistCount;
}

/** Reservations outlive the switch that allowed them. */
export function hasRoster(event: CampusEvent): boolean {
  return event.status !== 'draft' && (event.reservable || countReservations(event) > 0);
}

export function canUnpublish(event: CampusEvent): boolean {
  return event.status !== 'draft' && countReservations(event) === 0;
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
