import { EventLoader } from '@/components/events/EventLoader';
import { Ticket } from '@/components/reservations/Ticket';

export default function TicketScreen() {
  return <EventLoader>{(event) => <Ticket event={event} />}</EventLoader>;
}
