import { useEffect } from 'react';

import { buildEventReminders } from './eventReminders';
import { reconcileReminders } from './reconciliation';

import { useIsForeground } from '@/core/appState';
import { useDevice } from '@/core/dependencies';
import { useLanguage } from '@/core/i18n/language';
import { useEvents } from '@/domains/events/queries';
import { useFavoriteIds } from '@/domains/favorites/queries';
import { useNotificationPermission } from '@/domains/notifications/permission';
import { useReservations } from '@/domains/reservations/queries';
import { useUser } from '@/domains/session/store';

/** Reconciles when the data changes, and on every foreground in case the time zone has. */
export function useReminderSync(): void {
  const { notifications } = useDevice();
  const { reminderTime } = useUser();
  const { data: events } = useEvents();
  const favoriteIds = useFavoriteIds();
  const reservations = useReservations();
  const permission = useNotificationPermission();
  const isForeground = useIsForeground();
  const language = useLanguage();

  useEffect(() => {
    if (!events || permission !== 'granted') return;
    const now = Date.now();
    const reminders = buildEventReminders({ events, favoriteIds, reservations, reminderTime, now });
    reconcileReminders(notifications, reminders).catch((error: unknown) =>
      console.warn('reminder reconciliation failed:', error),
    );
  }, [
    notifications,
    events,
    favoriteIds,
    reservations,
    reminderTime,
    permission,
    isForeground,
    language,
  ]);
}
