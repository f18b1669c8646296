import { useLocalSearchParams } from 'expo-router';

import { ReservationForm } from '@/components/reservations/ReservationForm';
import { Ticket } from '@/components/reservations/Ticket';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { useLastDefined } from '@/core/useLastDefined';
import { useEvent } from '@/domains/events/queries';
import { useReservations } from '@/domains/reservations/queries';

/** Shows the result whenever a reservation exists, also if its response was lost in a timeout. */
export default function ReserveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  // The form keeps its text if the event is unpublished or disabled; confirming then says so.
  const event = useLastDefined(query.data);
  const isReserved = useReservations().has(id);
  if (!event) return <FallbackScreen query={query} shape="form" />;
  return isReserved ? <Ticket event={event} /> : <ReservationForm event={event} />;
}
