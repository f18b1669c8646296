import { ListRow } from '@/components/ui/ListRow';
import { formatEventSummary } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';

import { DateTile } from './DateTile';

/** Names the event that a form is about. */
export function EventSummaryRow({ event, onPress }: { event: CampusEvent; onPress?(): void }) {
  return (
    <ListRow
      leading={<DateTile event={event} />}
      title={event.title}
      subtitle={formatEventSummary(event)}
      onPress={onPress}
    />
  );
}
