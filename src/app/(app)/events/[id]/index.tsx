import { EventDetail } from '@/components/events/EventDetail';
import { EventLoader } from '@/components/events/EventLoader';

export default function EventScreen() {
  return <EventLoader>{(event) => <EventDetail event={event} />}</EventLoader>;
}
