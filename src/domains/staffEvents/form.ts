import { t } from 'i18next';
import moment from 'moment';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';
import { normalizeIdentifier } from '@/core/text';
import { HOST_BODIES } from '@/domains/events/types';

import type { TimeZone } from './campusDates';
import { convertValuesToFields, type EventValues } from './formValues';

const limits = FIELD_LIMITS.EventUpdate;
const WEB_SCHEME = /^https?:\/\//i;
const WEB_URL = /^https?:\/\/[^\s/?#:@.]+(\.[^\s/?#:@.]+)+(:\d+)?([/?#]\S*)?$/i;

function normalizeUrl(text: string): string {
  const url = text.trim();
  // A complete address is kept as it is, because its path may contain full-width characters.
  if (url === '' || WEB_SCHEME.test(url)) return url;
  const halfWidthUrl = url.normalize('NFKC');
  return WEB_SCHEME.test(halfWidthUrl) ? halfWidthUrl : `https://${halfWidthUrl}`;
}

function createUrlSchema({ maxLength }: { maxLength: number }): z.ZodString {
  return createTextSchema({ maxLength })
    .overwrite(normalizeUrl)
    .refine((url) => url === '' || WEB_URL.test(url), {
      error: () => t('staffEvents.form.urlFormat'),
    });
}

function isValidCapacity(text: string): boolean {
  const { minimum, maximum } = limits.capacity;
  return text === '' || (/^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum);
}

const fieldsSchema = z.object({
  title: createTextSchema(limits.title),
  description: createTextSchema(limits.description),
  hostBody: z.enum(HOST_BODIES),
  venue: createTextSchema(limits.venue),
  onlineUrl: createUrlSchema(limits.onlineUrl),
  sourceUrl: createUrlSchema(limits.sourceUrl),
  allDay: z.boolean(),
  startsAt: z.string(),
  endsAt: z.string(),
  appOnly: z.boolean(),
  reservable: z.boolean(),
  capacity: z
    .string()
    .overwrite((text) => normalizeIdentifier(text).replace(/,(?=\d{3}\b)/g, ''))
    .refine(isValidCapacity, {
      error: () => t('staffEvents.form.capacityFormat', limits.capacity),
    }),
  hasCustomDeadline: z.boolean(),
  reserveDeadline: z.string(),
});

function hasOrderedTimes({ allDay, startsAt, endsAt }: EventValues): boolean {
  return moment(endsAt).isSameOrAfter(startsAt, allDay ? 'day' : undefined);
}

function hasDeadlineByStart(values: EventValues, timeZone: TimeZone): boolean {
  const { reserveDeadline, startsAt } = convertValuesToFields(values, timeZone);
  return reserveDeadline === null || moment(reserveDeadline).isSameOrBefore(startsAt);
}

export function createEventFormSchema(timeZone: TimeZone): typeof fieldsSchema {
  return fieldsSchema
    .refine(hasOrderedTimes, {
      path: ['endsAt'],
      error: () => t('common.errors.end_before_start'),
    })
    .refine((values) => hasDeadlineByStart(values, timeZone), {
      path: ['reserveDeadline'],
      error: () => t('staffEvents.errors.deadline_after_start'),
    });
}

export const cancellationFormSchema = z.object({
  cancelReason: createTextSchema({ ...limits.cancelReason, minLength: 1 }),
});
