import { t } from 'i18next';

import { STATUS_STYLES } from '@/components/reservations/statusStyles';
import type { BadgeProps } from '@/components/ui/Badge';
import { getAvailability } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import type { Reservation } from '@/domains/reservations/rules';

const LOW_CAPACITY_THRESHOLD = 5;

export function getReservationBadge({ status, position }: Reservation): BadgeProps {
  const label =
    position === null
      ? t(`reservations.statuses.${status}`)
      : t('reservations.waitlistBadge', { position });
  return { label, tone: STATUS_STYLES[status].tone };
}

/** The user's own reservation takes precedence over the event's capacity. */
export function getEventBadge(
  event: CampusEvent,
  reservation: Reservation | undefined,
  now: number,
): BadgeProps | null {
  const availability = getAvailability(event, now);
  if (availability === 'cancelled') return { label: t('events.badges.cancelled'), tone: 'red' };
  if (reservation) return getReservationBadge(reservation);
  if (availability === 'notReservable') return null;
  if (availability === 'closed') return { label: t('events.badges.closed'), tone: 'neutral' };
  if (availability === 'full') return { label: t('events.badges.full'), tone: 'red' };

  const count = event.remainingCapacity;
  if (count === null) return { label: t('events.badges.open'), tone: 'green' };
  const tone = count <= LOW_CAPACITY_THRESHOLD ? 'amber' : 'green';
  return { label: t('events.badges.remaining', { count }), tone };
}
