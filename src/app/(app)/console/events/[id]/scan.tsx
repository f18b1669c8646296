import { RosterLoader } from '@/components/roster/RosterLoader';
import { TicketScanner } from '@/components/roster/TicketScanner';

export default function ScanScreen() {
  return <RosterLoader>{(roster) => <TicketScanner {...roster} />}</RosterLoader>;
}
