import type { Schemas } from '@/core/api/types';
import { convertToKatakana, normalizeIdentifier } from '@/core/text';
import { hasStarted } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';

export type RosterEntry = Schemas['RosterEntry'];
export type AttendanceStatus = Exclude<Schemas['ReservationUpdate']['status'], 'cancelled'>;
type StatusCounts = Record<RosterEntry['status'], number>;

export interface Roster {
  event: CampusEvent;
  entries: RosterEntry[];
}

export const ROSTER_GROUPS = ['confirmed', 'waitlisted', 'cancelled'] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

// Variants that are common in family names, and that NFKC leaves unchanged.
const STANDARD_KANJI: Record<string, string> = {
  髙: '高',
  﨑: '崎',
  𠮷: '吉',
  邊: '辺',
  邉: '辺',
  澤: '沢',
  濱: '浜',
};

/** Attended and no-show reservations keep their place, so they stay in the confirmed group. */
export function getGroup({ status }: RosterEntry): RosterGroup {
  return status === 'attended' || status === 'no_show' ? 'confirmed' : status;
}

export function filterByGroup(entries: RosterEntry[], group: RosterGroup): RosterEntry[] {
  return entries.filter((entry) => getGroup(entry) === group);
}

export function countByStatus(entries: RosterEntry[]): StatusCounts {
  const counts = { confirmed: 0, attended: 0, no_show: 0, waitlisted: 0, cancelled: 0 };
  for (const { status } of entries) counts[status] += 1;
  return counts;
}

export function countRecipients(entries: RosterEntry[]): number {
  return entries.filter((entry) => entry.status !== 'cancelled' && !entry.isAccountDeleted).length;
}

export function acceptsAttendance(event: CampusEvent): boolean {
  return event.status === 'published';
}

export function canMarkAttendance(event: CampusEvent, entry: RosterEntry): boolean {
  return acceptsAttendance(event) && getGroup(entry) === 'confirmed';
}

export function isExpectedAfterStart(event: CampusEvent, entry: RosterEntry, now: number): boolean {
  return acceptsAttendance(event) && hasStarted(event, now) && entry.status === 'confirmed';
}

export function canMarkRemainingNoShow({ event, entries }: Roster, now: number): boolean {
  return entries.some((entry) => isExpectedAfterStart(event, entry, now));
}

function normalizeForSearch(text: string): string {
  const foldedText = convertToKatakana(normalizeIdentifier(text));
  return Array.from(foldedText, (character) => STANDARD_KANJI[character] ?? character).join('');
}

/** The entries whose name or student number contains every word of `searchText`, by group. */
export function searchEntries(entries: RosterEntry[], searchText: string): RosterEntry[] {
  const terms = searchText.split(/\s+/).map(normalizeForSearch);
  const matches = entries.filter(({ displayName, studentNo }) => {
    const name = normalizeForSearch(displayName ?? '');
    return terms.every((term) => name.includes(term) || studentNo?.includes(term));
  });
  return ROSTER_GROUPS.flatMap((group) => filterByGroup(matches, group));
}
