import { useEffect } from 'react';

import { useIsForeground } from '@/core/appState';
import { useDevice } from '@/core/dependencies';
import { useLanguage } from '@/core/i18n/language';
import { useFlags } from '@/domains/campus/queries';
import { useEvents } from '@/domains/events/queries';
import { useFavoriteIds } from '@/domains/favorites/queries';
import { useNotificationPermission } from '@/domains/notifications/permission';
import { useReservations } from '@/domains/reservations/queries';
import { getLinkedEventIds } from '@/domains/schedule/items';
import { useSavedItemsQuery, useScheduleItems } from '@/domains/schedule/queries';
import { useUser } from '@/domains/session/store';

import { buildEventReminders } from './eventReminders';
import { buildItemReminders, isItemReminder } from './itemReminders';
import { reconcileReminders } from './reconciliation';

/** Reconciles when the data changes, and on every foreground in case the time zone has. */
export function useReminderSync(): void {
  const { notifications } = useDevice();
  const { reminderTime } = useUser();
  const flags = useFlags();
  const { data: syncedEvents } = useEvents();
  const favoriteIds = useFavoriteIds();
  const reservations = useReservations();
  const items = useScheduleItems();
  const areItemsUnloaded = useSavedItemsQuery().data === undefined && flags.schedule;
  const permission = useNotificationPermission();
  const isForeground = useIsForeground();
  const language = useLanguage();

  useEffect(() => {
    if (permission !== 'granted') return;
    const events = flags.events ? syncedEvents : [];
    const input = { events: events ?? [], reminderTime, now: Date.now() };
    const linkedEventIds = getLinkedEventIds(items);
    const reminders = [
      ...buildEventReminders({ ...input, favoriteIds, reservations, linkedEventIds }),
      ...buildItemReminders({ ...input, items }),
    ];
    reconcileReminders(notifications, reminders, (pending) =>
      isItemReminder(pending) ? areItemsUnloaded : events === undefined,
    ).catch((error: unknown) => console.warn('reminder reconciliation failed:', error));
  }, [
    notifications,
    flags.events,
    syncedEvents,
    favoriteIds,
    reservations,
    items,
    areItemsUnloaded,
    reminderTime,
    permission,
    isForeground,
    language,
  ]);
}
