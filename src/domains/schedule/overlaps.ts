import { type AgendaEntry, isCancelled, type TimeRange } from './agenda';

/** Deadlines and all-day listings take no time slot; done and cancelled entries free theirs. */
function occupiesTime(entry: AgendaEntry): boolean {
  const { item, event } = entry;
  return !item?.isDeadline && !item?.isDone && !event?.allDay && !isCancelled(entry);
}

function intersects(left: TimeRange, right: TimeRange): boolean {
  return left.startsAt < right.endsAt && right.startsAt < left.endsAt;
}

export function findEntriesOverlapping(entries: AgendaEntry[], range: TimeRange): AgendaEntry[] {
  return entries.filter((entry) => occupiesTime(entry) && intersects(entry, range));
}

/**
 * The entries that overlap another, in one pass over entries sorted by start and end. An entry
 * that overlaps any earlier one also overlaps the earlier one that ends last.
 */
export function findOverlappingEntries(sortedEntries: AgendaEntry[]): Set<AgendaEntry> {
  const overlapping = new Set<AgendaEntry>();
  let lastEnding: AgendaEntry | undefined;
  for (const entry of sortedEntries.filter(occupiesTime)) {
    if (lastEnding && intersects(lastEnding, entry)) overlapping.add(lastEnding).add(entry);
    if (!lastEnding || entry.endsAt > lastEnding.endsAt) lastEnding = entry;
  }
  return overlapping;
}
