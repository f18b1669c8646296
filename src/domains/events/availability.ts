import type { CampusEvent } from './types';

export type Availability = 'cancelled' | 'notReservable' | 'closed' | 'full' | 'open';

export function getAvailability(event: CampusEvent, now: number): Availability {
  if (event.status === 'cancelled') return 'cancelled';
  if (!event.reservable || event.status === 'draft') return 'notReservable';
  if (hasDeadlinePassed(event, now)) return 'closed';
  return event.remainingCapacity === 0 ? 'full' : 'open';
}

/** A full event still accepts reservations for its waitlist. */
export function acceptsReservations(event: CampusEvent, now: number): boolean {
  const availability = getAvailability(event, now);
  return availability === 'open' || availability === 'full';
}

export function hasDeadlinePassed(event: CampusEvent, now: number): boolean {
  return Date.parse(event.reserveDeadline) <= now;
}

export function hasStarted(event: CampusEvent, now: number): boolean {
  return Date.parse(event.startsAt) <= now;
}

export function hasEnded(event: CampusEvent, now: number): boolean {
  return Date.parse(event.endsAt) <= now;
}
