import { t } from 'i18next';

import { hasStarted } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';

/** Nobody is promoted once the event has started. */
export function getWaitlistMessage(event: CampusEvent, now: number): string {
  return t(`reservations.${hasStarted(event, now) ? 'waitlistClosed' : 'waitlistMessage'}`);
}
