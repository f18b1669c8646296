import type { CampusEvent } from '@/domains/events/types';
import { useFavoriteIds } from '@/domains/favorites/queries';
import { useNotificationPermission } from '@/domains/notifications/permission';
import { useReservations } from '@/domains/reservations/queries';
import { getLinkedEventIds } from '@/domains/schedule/items';
import { useScheduleItems } from '@/domains/schedule/queries';
import { useUser } from '@/domains/session/store';

import { buildEventReminders } from './eventReminders';

export function useNextReminderTime(event: CampusEvent, now: number): number | undefined {
  const reminders = buildEventReminders({
    events: [event],
    favoriteIds: useFavoriteIds(),
    reservations: useReservations(),
    linkedEventIds: getLinkedEventIds(useScheduleItems()),
    reminderTime: useUser().reminderTime,
    now,
  });
  const isPermitted = useNotificationPermission() === 'granted';
  if (!isPermitted || reminders.length === 0) return undefined;
  return Math.min(...reminders.map((reminder) => reminder.fireAt));
}
