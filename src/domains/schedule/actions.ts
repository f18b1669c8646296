/** Changes to an item that are confirmed by a toast with Undo. */
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { showToast } from '@/core/toast';
import type { CampusEvent } from '@/domains/events/types';

import { DEFAULT_FIELDS, getLinkedFields } from './items';
import {
  deleteScheduleItem,
  editScheduleItem,
  listQueuedFields,
  saveScheduleItem,
} from './queries';
import type { ScheduleItem } from './types';

function offerUndo(message: string, undoChange: () => Promise<void>): void {
  showToast(message, { label: t('common.undo'), onPress: () => void undoChange() });
}

// Each toast is shown before the write, so that a storage warning replaces it and not vice versa.

export function addItem(item: ScheduleItem): Promise<void> {
  offerUndo(t('schedule.toasts.added'), () => deleteScheduleItem(item.id));
  return saveScheduleItem(item);
}

export function addLinkedItem(event: CampusEvent): Promise<void> {
  return addItem({ ...DEFAULT_FIELDS, ...getLinkedFields(event), id: randomUUID() });
}

export function updateItem(item: ScheduleItem, previousItem: ScheduleItem): Promise<void> {
  offerUndo(t('schedule.toasts.saved'), () => editScheduleItem(previousItem, item));
  return editScheduleItem(item, previousItem);
}

export function toggleItemDone(item: ScheduleItem): Promise<void> {
  const message = t(item.isDone ? 'schedule.toasts.notDone' : 'schedule.toasts.done');
  const toggledItem = { ...item, isDone: !item.isDone };
  offerUndo(message, () => editScheduleItem(item, toggledItem));
  return editScheduleItem(toggledItem, item);
}

export function removeItem(item: ScheduleItem): Promise<void> {
  const unsentFields = listQueuedFields(item.id);
  offerUndo(t('schedule.toasts.deleted'), () => saveScheduleItem(item, unsentFields));
  return deleteScheduleItem(item.id);
}
