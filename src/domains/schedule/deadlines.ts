import moment from 'moment';

import { countCalendarDays } from '@/core/dates';

import { type AgendaEntry, hasItem, type ItemEntry } from './agenda';

const RING_DURATION_DAYS = 14;
const URGENT_DAY_COUNT = 3;

export interface Countdown {
  unit: 'days' | 'hours' | 'minutes' | 'overdue';
  count: number;
  /** Rises from 0, two weeks ahead, to 1 at the deadline. */
  progress: number;
  isUrgent: boolean;
}

/** The deadlines that are not marked done, overdue ones included. */
export function listOpenDeadlines(entries: AgendaEntry[]): ItemEntry[] {
  return entries.filter(hasItem).filter(({ item }) => item.isDeadline && !item.isDone);
}

export function isOverdue({ item, startsAt }: AgendaEntry, now: number): boolean {
  return !!item?.isDeadline && !item.isDone && startsAt <= now;
}

export function getCountdown(dueAt: number, now: number): Countdown {
  if (dueAt <= now) return { unit: 'overdue', count: 0, progress: 1, isUrgent: true };
  const remaining = moment.duration(dueAt - now);
  const dayCount = countCalendarDays(now, dueAt);
  const ring = {
    progress: Math.max(0, 1 - remaining.asDays() / RING_DURATION_DAYS),
    isUrgent: dayCount <= URGENT_DAY_COUNT,
  };
  if (remaining.asDays() >= 1) return { ...ring, unit: 'days', count: Math.max(1, dayCount) };
  if (remaining.asHours() >= 1) return { ...ring, unit: 'hours', count: remaining.hours() };
  return { ...ring, unit: 'minutes', count: Math.max(1, remaining.minutes()) };
}
