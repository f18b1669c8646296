import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketX from 'lucide-react-native/icons/ticket-x';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { UnreadDot } from '@/components/ui/UnreadDot';
import { type InboxEntry, markAsRead } from '@/domains/notifications/inbox';
import { openNotificationTarget } from '@/domains/notifications/taps';
import type { Tone } from '@/tokens';

const TILE_BY_KIND: Record<InboxEntry['kind'], { icon: LucideIcon; tone: Tone }> = {
  waitlist_promoted: { icon: TicketCheck, tone: 'green' },
  event_changed: { icon: CalendarClock, tone: 'amber' },
  event_reinstated: { icon: CalendarClock, tone: 'green' },
  event_cancelled: { icon: Ban, tone: 'red' },
  reservation_cancelled: { icon: TicketX, tone: 'red' },
  announcement: { icon: Megaphone, tone: 'blue' },
  report_approved: { icon: FileCheck, tone: 'green' },
  report_rejected: { icon: FilePenLine, tone: 'amber' },
};

export function InboxRow({ entry }: { entry: InboxEntry }) {
  const isUnread = entry.readAt === null;

  function openEntry() {
    openNotificationTarget(entry);
    // Offline, the entry opens from the cache and stays unread.
    if (isUnread) markAsRead([entry.id]).catch(() => undefined);
  }

  return (
    <ListRow
      leading={<IconTile {...TILE_BY_KIND[entry.kind]} />}
      title={entry.title}
      subtitle={entry.body}
      trailing={isUnread && <UnreadDot />}
      onPress={openEntry}
    />
  );
}
