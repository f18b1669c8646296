import { EventLoader } from '@/components/events/EventLoader';
import { ReservationForm } from '@/components/reservations/ReservationForm';
import { ReservationResult } from '@/components/reservations/ReservationResult';
import { useReservations } from '@/domains/reservations/queries';

/** Shows the result whenever a reservation exists, also if its response was lost in a timeout. */
export default function ReserveScreen() {
  const reservations = useReservations();
  return (
    <EventLoader>
      {(event) => {
        const reservation = reservations.get(event.id);
        if (!reservation) return <ReservationForm event={event} />;
        return <ReservationResult event={event} reservation={reservation} />;
      }}
    </EventLoader>
  );
}
