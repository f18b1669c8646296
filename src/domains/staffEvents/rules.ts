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
