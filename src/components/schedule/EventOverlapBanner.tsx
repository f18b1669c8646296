import type { CampusEvent } from '@/domains/events/types';
import { parseTimeRange } from '@/domains/schedule/agenda';
import { findEntriesOverlapping } from '@/domains/schedule/overlaps';
import { useAgenda } from '@/domains/schedule/useAgenda';

import { OverlapBanner } from './OverlapBanner';

export function EventOverlapBanner({ event }: { event: CampusEvent }) {
  const otherEntries = useAgenda().filter((entry) => entry.event?.id !== event.id);
  if (event.allDay) return null;
  return <OverlapBanner entries={findEntriesOverlapping(otherEntries, parseTimeRange(event))} />;
}
