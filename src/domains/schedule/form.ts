import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import moment from 'moment';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';

import { DEFAULT_FIELDS } from './items';
import type { ScheduleItem } from './types';

const limits = FIELD_LIMITS.ScheduleItemWrite;
const DEFAULT_START_HOUR = 10;
const DEFAULT_DURATION_HOURS = 1;

export const itemFormSchema = z
  .object({
    title: createTextSchema(limits.title),
    kind: z.custom<ScheduleItem['kind']>(),
    company: createTextSchema(limits.company),
    startsAt: z.string(),
    endsAt: z.string(),
    isDeadline: z.boolean(),
    isDone: z.boolean(),
    place: createTextSchema(limits.place),
    memo: createTextSchema(limits.memo),
  })
  .refine(({ isDeadline, startsAt, endsAt }) => isDeadline || !moment(endsAt).isBefore(startsAt), {
    path: ['endsAt'],
    error: () => t('common.errors.end_before_start'),
  });

export type ItemFormValues = z.infer<typeof itemFormSchema>;

function getDefaultEnd(startsAt: string): string {
  return moment(startsAt).add(DEFAULT_DURATION_HOURS, 'hours').toISOString();
}

function getDefaultStart(isDeadline: boolean, day: number, now: number): moment.Moment {
  if (isDeadline) return moment(day).endOf('day').startOf('minute');
  if (moment(day).isSame(now, 'day')) return moment(now).startOf('hour').add(1, 'hour');
  return moment(day).startOf('day').hour(DEFAULT_START_HOUR);
}

/** An unsaved item on `day`: a plan at the next full hour or in the morning, a deadline at 23:59. */
export function createDraftItem(isDeadline: boolean, day: number, now: number): ScheduleItem {
  const startsAt = getDefaultStart(isDeadline, day, now).toISOString();
  const endsAt = isDeadline ? startsAt : getDefaultEnd(startsAt);
  return { ...DEFAULT_FIELDS, id: randomUUID(), isDeadline, startsAt, endsAt };
}

/** Replaces the default times of a plan with a deadline's, or the reverse; chosen times stay. */
export function switchDefaultTimes(
  values: ItemFormValues,
  isDeadline: boolean,
  now: number,
): Pick<ItemFormValues, 'startsAt' | 'endsAt'> {
  const day = Date.parse(values.startsAt);
  const hasDefaultTimes =
    getDefaultStart(values.isDeadline, day, now).isSame(values.startsAt) &&
    getDefaultEnd(values.startsAt) === values.endsAt;
  if (!hasDefaultTimes) return values;
  const startsAt = getDefaultStart(isDeadline, day, now).toISOString();
  return { startsAt, endsAt: getDefaultEnd(startsAt) };
}

export function getFormValues(item: ScheduleItem): ItemFormValues {
  const { title, kind, startsAt, isDeadline, isDone } = item;
  return {
    title,
    kind,
    startsAt,
    isDeadline,
    isDone,
    // Hidden for a deadline, and used if the user turns it into a plan.
    endsAt: isDeadline ? getDefaultEnd(startsAt) : item.endsAt,
    company: item.company ?? '',
    place: item.place ?? '',
    memo: item.memo ?? '',
  };
}

export function applyFormValues(item: ScheduleItem, values: ItemFormValues): ScheduleItem {
  return {
    ...item,
    ...values,
    endsAt: values.isDeadline ? values.startsAt : values.endsAt,
    company: values.company || null,
    place: values.place || null,
    memo: values.memo || null,
  };
}
