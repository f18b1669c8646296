import { t } from 'i18next';

import { formatDate, formatTimeRange } from '@/core/dates';
import type { LocalNotification } from '@/core/device/types';
import { joinDetails } from '@/core/text';
import type { CampusEvent } from '@/domains/events/types';
import type { ScheduleItem } from '@/domains/schedule/types';

import type { Reminder } from './reconciliation';
import { getDayBeforeTime, getDeadlineReminderTime } from './times';

const ID_PREFIX = 'schedule-item:';

export interface ItemReminderInput {
  items: ScheduleItem[];
  /** An item linked to one of these events gets the event's reminder instead of its own. */
  events: CampusEvent[];
  reminderTime: string;
  now: number;
}

function buildReminder(item: ScheduleItem, reminderTime: string, now: number): Reminder {
  const { title, company, startsAt, endsAt, place } = item;
  const identity = { id: ID_PREFIX + item.id, target: { scheduleItemId: item.id } };
  if (item.isDeadline) {
    return {
      ...identity,
      fireAt: getDeadlineReminderTime(startsAt, reminderTime, now),
      formatText: () => ({
        title: t('schedule.dueReminder', { title }),
        body: joinDetails(
          company,
          t('schedule.dueAt', { time: formatDate(startsAt, 'dayAndTime') }),
        ),
      }),
    };
  }
  return {
    ...identity,
    fireAt: getDayBeforeTime(startsAt, reminderTime),
    formatText: () => ({
      title: t('notifications.reminders.dayBefore', { title }),
      body: joinDetails(company, formatTimeRange(startsAt, endsAt), place),
    }),
  };
}

/** The future reminders of the items that are not marked done. */
export function buildItemReminders(input: ItemReminderInput): Reminder[] {
  const { items, events, reminderTime, now } = input;
  const eventIds = new Set(events.map((event) => event.id));
  return items
    .filter((item) => !item.isDone && Date.parse(item.startsAt) > now)
    .filter((item) => item.eventId === null || !eventIds.has(item.eventId))
    .map((item) => buildReminder(item, reminderTime, now))
    .filter((reminder) => reminder.fireAt > now);
}

export function isItemReminder(notification: LocalNotification): boolean {
  return notification.id.startsWith(ID_PREFIX);
}
