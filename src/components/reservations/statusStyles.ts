import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TicketX from 'lucide-react-native/icons/ticket-x';

import type { Reservation } from '@/domains/reservations/rules';
import type { Tone } from '@/tokens';

export const STATUS_STYLES: Record<Reservation['status'], { icon: LucideIcon; tone: Tone }> = {
  confirmed: { icon: Check, tone: 'green' },
  waitlisted: { icon: Hourglass, tone: 'amber' },
  attended: { icon: Check, tone: 'green' },
  no_show: { icon: TicketX, tone: 'neutral' },
  cancelled: { icon: TicketX, tone: 'neutral' },
};
