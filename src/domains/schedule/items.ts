import { t } from 'i18next';

import { findCodeMessage } from '@/core/api/errors';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import type { QueuedChange } from '@/core/sync/changeQueue';
import type { CampusEvent } from '@/domains/events/types';

import type { ItemFields, ScheduleItem } from './types';

export const MAX_ITEM_COUNT = FIELD_LIMITS.ScheduleItemList.items.maxItems;

export const DEFAULT_FIELDS = {
  title: '',
  kind: 'other',
  company: null,
  isDeadline: false,
  isDone: false,
  place: null,
  memo: null,
  eventId: null,
} satisfies Partial<ItemFields>;

export function getItemFields(item: ItemFields): ItemFields {
  const { title, kind, company, startsAt, endsAt, isDeadline, isDone, place, memo, eventId } = item;
  return { title, kind, company, startsAt, endsAt, isDeadline, isDone, place, memo, eventId };
}

/** The fields that an item copies from its event, and shows if the event is withdrawn. */
export function getLinkedFields(
  event: CampusEvent,
): Pick<ItemFields, 'title' | 'startsAt' | 'endsAt' | 'place' | 'eventId'> {
  const { title, startsAt, endsAt } = event;
  return { title, startsAt, endsAt, place: event.venue || null, eventId: event.id };
}

/** What the user sees: the server's items, with the queued changes on top. */
export function applyQueuedChanges(
  savedItems: ScheduleItem[],
  changes: QueuedChange[],
): ScheduleItem[] {
  const itemById = new Map(savedItems.map((item) => [item.id, item]));
  for (const { collection, resourceId: id, method, body, refusalCode } of changes) {
    if (collection !== 'schedule-items') continue;
    const savedItem = itemById.get(id);
    if (method === 'PUT') {
      itemById.set(id, {
        ...getItemFields(body as ItemFields),
        id,
        isQueued: !refusalCode,
        refusalCode,
      });
    } else if (refusalCode && savedItem) {
      itemById.set(id, { ...savedItem, refusalCode });
    } else {
      itemById.delete(id);
    }
  }
  return [...itemById.values()];
}

/** The events that an unfinished item is linked to. */
export function getLinkedEventIds(items: ScheduleItem[]): Set<string> {
  return new Set(items.flatMap(({ eventId, isDone }) => (eventId && !isDone ? [eventId] : [])));
}

export function getRefusalMessage(refusalCode: string): string {
  return (
    findCodeMessage(refusalCode, { limit: MAX_ITEM_COUNT }) ?? t('common.errors.invalid_fields')
  );
}
