import { EventLoader } from '@/components/events/EventLoader';
import { ReservationForm } from '@/components/reservations/ReservationForm';
import { Ticket } from '@/components/reservations/Ticket';
import { useReservations } from '@/domains/reservations/queries';

/** Shows the result whenever a reservation exists, also if its response was lost in a timeout. */
export default function ReserveScreen() {
  const reservations = useReservations();
  return (
    <EventLoader>
      {(event) =>
        reservations.has(event.id) ? <Ticket event={event} /> : <ReservationForm event={event} />
      }
    </EventLoader>
  );
}
