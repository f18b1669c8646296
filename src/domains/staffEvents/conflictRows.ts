import { t } from 'i18next';

import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { formatEventTime, getFirstDay } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';

import { type EventFields, type FieldGroup, listChangedGroups } from './fields';
import type { EditConflict } from './useEventEditor';

export interface ConflictRow {
  label: string;
  baseText: string;
  remoteText: string;
  /** Set when the local edit replaces the remote one. */
  localText?: string;
}

function formatGroup(group: FieldGroup, fields: EventFields, event: CampusEvent): string {
  switch (group) {
    case 'hostBody':
      return t(`events.hosts.${fields.hostBody}`);
    case 'time': {
      const { allDay, startsAt, endsAt } = fields;
      const movedEvent = { ...event, allDay, startsAt, endsAt };
      const day = formatDate(getFirstDay(movedEvent), 'dateWithWeekday');
      return joinDetails(day, formatEventTime(movedEvent));
    }
    case 'reservable':
    case 'appOnly':
      return t(`staffEvents.conflict.${fields[group] ? 'on' : 'off'}`);
    case 'reserveDeadline':
      return fields.reserveDeadline
        ? formatDate(fields.reserveDeadline, 'dayAndTime')
        : t('staffEvents.conflict.defaultDeadline');
    case 'capacity':
      return fields.capacity?.toString() ?? t('events.detail.unlimited');
    default:
      return fields[group] || t('staffEvents.conflict.blank');
  }
}

/** One row for each field group that the remote edit changed. */
export function listConflictRows(conflict: EditConflict): ConflictRow[] {
  const { base, local, remote, baseEvent, remoteEvent } = conflict;
  const localGroups = listChangedGroups(base, local);
  const differingGroups = listChangedGroups(remote, local);
  const rows = listChangedGroups(base, remote).map((group): ConflictRow => {
    const isReplaced = localGroups.includes(group) && differingGroups.includes(group);
    return {
      label: t(`staffEvents.fields.${group}`),
      baseText: formatGroup(group, base, remoteEvent),
      remoteText: formatGroup(group, remote, remoteEvent),
      localText: isReplaced ? formatGroup(group, local, remoteEvent) : undefined,
    };
  });

  const baseStatus = baseEvent?.status ?? 'draft';
  if (baseStatus === remoteEvent.status) return rows;
  const statusRow = {
    label: t('staffEvents.fields.status'),
    baseText: t(`staffEvents.statuses.${baseStatus}`),
    remoteText: t(`staffEvents.statuses.${remoteEvent.status}`),
  };
  return [statusRow, ...rows];
}
