import { t } from 'i18next';

import type { BadgeProps } from '@/components/ui/Badge';
import { hasEnded, hasStarted } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import type { ConsoleEvent } from '@/domains/staffEvents/queries';
import { hasRoster } from '@/domains/staffEvents/rules';

const STATUS_TONES = { draft: 'amber', published: 'green', cancelled: 'red' } as const;

export function getStatusBadge(event: CampusEvent, now: number): BadgeProps {
  if (event.status === 'published' && hasEnded(event, now)) {
    return { label: t('staffEvents.ended'), tone: 'neutral' };
  }
  return { label: t(`staffEvents.statuses.${event.status}`), tone: STATUS_TONES[event.status] };
}

export function listRowBadges(event: ConsoleEvent, now: number): BadgeProps[] {
  if (event.status !== 'published') return [getStatusBadge(event, now)];
  if (!hasRoster(event)) return [];
  const { occupiedCount, waitlistCount, capacity, counts } = event;
  if (hasStarted(event, now)) {
    return [{ label: t('staffEvents.list.attended', { occupiedCount, ...counts }) }];
  }
  const reservedLabel =
    capacity === null
      ? t('staffEvents.list.reserved', { occupiedCount })
      : t('staffEvents.list.reservedOfCapacity', { occupiedCount, capacity });
  const badges: BadgeProps[] = [{ label: reservedLabel }];
  if (waitlistCount > 0) {
    badges.push({ label: t('staffEvents.list.waitlisted', { waitlistCount }), tone: 'amber' });
  }
  return badges;
}
