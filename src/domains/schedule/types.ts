import type { Schemas } from '@/core/api/types';

export type ItemFields = Omit<Schemas['ScheduleItemRead'], 'id' | 'updatedAt'>;

export interface ScheduleItem extends ItemFields {
  id: string;
  /** A change to the item has not reached the server yet. */
  isQueued?: boolean;
  /** The error code with which the server refused the item's latest change. */
  refusalCode?: string;
}
