import type { Schemas } from '@/core/api/types';
import { hasEnded, hasStarted } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';

export type Reservation = Schemas['ReservationRead'];
/** The user's reservations that are not cancelled. */
export type ReservationsByEventId = ReadonlyMap<string, Reservation>;

export function getTicketText(reservation: Reservation): string {
  return `shirube:ticket:${reservation.id}`;
}

function isActive(reservation: Reservation): boolean {
  return reservation.status === 'confirmed' || reservation.status === 'waitlisted';
}

export function canCancel(reservation: Reservation, event: CampusEvent, now: number): boolean {
  return isActive(reservation) && !hasStarted(event, now);
}

export interface ReservedEvent {
  event: CampusEvent;
  reservation: Reservation;
}

/** The earliest confirmed event, or the earliest waitlisted one if none is confirmed. */
export function findNextReservedEvent(
  sortedEvents: CampusEvent[],
  reservations: ReservationsByEventId,
  now: number,
): ReservedEvent | undefined {
  const upcoming = sortedEvents.flatMap((event) => {
    const reservation = reservations.get(event.id);
    const isUpcoming = reservation && event.status === 'published' && !hasEnded(event, now);
    return isUpcoming ? [{ event, reservation }] : [];
  });
  return (
    upcoming.find(({ reservation }) => reservation.status === 'confirmed') ??
    upcoming.find(({ event, reservation }) => canCancel(reservation, event, now))
  );
}
