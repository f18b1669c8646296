import { t } from 'i18next';

import { formatDate } from '@/core/dates';
import { acceptsReservations } from '@/domains/events/availability';
import { formatEventSummary, getFirstDay } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';
import type { ReservationsByEventId } from '@/domains/reservations/rules';

import type { Reminder } from './reconciliation';
import { getDayBeforeTime, getDeadlineReminderTime } from './times';

export interface EventReminderInput {
  events: CampusEvent[];
  favoriteIds: ReadonlySet<string>;
  reservations: ReservationsByEventId;
  linkedEventIds: ReadonlySet<string>;
  reminderTime: string;
  now: number;
}

function buildDayBeforeReminder(event: CampusEvent, reminderTime: string): Reminder {
  return {
    id: `event:${event.id}`,
    fireAt: getDayBeforeTime(getFirstDay(event), reminderTime),
    formatText: () => ({
      title: t('notifications.reminders.dayBefore', { title: event.title }),
      body: formatEventSummary(event),
    }),
    target: { eventId: event.id },
  };
}

function buildDeadlineReminder(event: CampusEvent, reminderTime: string, now: number): Reminder {
  return {
    id: `reserve-deadline:${event.id}`,
    fireAt: getDeadlineReminderTime(event.reserveDeadline, reminderTime, now),
    formatText: () => ({
      title: t('notifications.reminders.reserveDeadline', { title: event.title }),
      body: t('events.detail.reserveBy', { time: formatDate(event.reserveDeadline, 'dayAndTime') }),
    }),
    target: { eventId: event.id },
  };
}

/** The future reminders of favourited, confirmed and linked events. */
export function buildEventReminders(input: EventReminderInput): Reminder[] {
  const { events, favoriteIds, reservations, linkedEventIds, reminderTime, now } = input;
  const reminders: Reminder[] = [];
  for (const event of events) {
    if (event.status !== 'published') continue;
    const isFavorite = favoriteIds.has(event.id);
    const reservation = reservations.get(event.id);
    if (isFavorite || reservation?.status === 'confirmed' || linkedEventIds.has(event.id)) {
      reminders.push(buildDayBeforeReminder(event, reminderTime));
    }
    if (isFavorite && !reservation && acceptsReservations(event, now)) {
      reminders.push(buildDeadlineReminder(event, reminderTime, now));
    }
  }
  return reminders.filter((reminder) => reminder.fireAt > now);
}
