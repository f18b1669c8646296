import type { Schemas } from '@/core/api/types';

interface CheckInProgress {
  attendedCount: number;
  /** Everyone who holds a place, whether marked or not. */
  occupiedCount: number;
}

/** Null for an event without a roster: it takes no reservations and has none. */
export function getCheckInProgress(event: Schemas['ConsoleEvent']): CheckInProgress | null {
  const { reservable, occupiedCount, counts } = event;
  if (!reservable && occupiedCount === 0) return null;
  return { attendedCount: counts.attended, occupiedCount };
}
