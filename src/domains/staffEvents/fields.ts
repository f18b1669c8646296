/** The editable fields of an event as the API takes them, and their differences. */
import type { Schemas } from '@/core/api/types';

export type EventFields = Required<Omit<Schemas['EventCreateRequest'], 'id' | 'status'>>;
type FieldName = keyof EventFields;

/** The fields of a group are valid only together, so a merge takes them all from one side. */
const FIELDS_BY_GROUP = {
  title: ['title'],
  hostBody: ['hostBody'],
  time: ['allDay', 'startsAt', 'endsAt'],
  venue: ['venue'],
  onlineUrl: ['onlineUrl'],
  reservable: ['reservable'],
  reserveDeadline: ['reserveDeadline'],
  capacity: ['capacity'],
  description: ['description'],
  sourceUrl: ['sourceUrl'],
  appOnly: ['appOnly'],
} satisfies Record<string, FieldName[]>;

export type FieldGroup = keyof typeof FIELDS_BY_GROUP;

function pickFields(fields: EventFields, names: FieldName[]): Partial<EventFields> {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

export function listChangedGroups(base: EventFields, edited: EventFields): FieldGroup[] {
  return (Object.keys(FIELDS_BY_GROUP) as FieldGroup[]).filter((group) =>
    FIELDS_BY_GROUP[group].some((name) => edited[name] !== base[name]),
  );
}

/** Two edits of one version: `local` is this form's, and `remote` was saved first. */
export interface ConcurrentEdits {
  base: EventFields;
  local: EventFields;
  remote: EventFields;
}

/** Applies the local changes on top of the remote version. */
export function mergeEdits({ base, local, remote }: ConcurrentEdits): EventFields {
  const names = listChangedGroups(base, local).flatMap((group) => FIELDS_BY_GROUP[group]);
  return { ...remote, ...pickFields(local, names) };
}
