import { router } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { CampusEvent } from '@/domains/events/types';
import { useReservationsQuery } from '@/domains/reservations/queries';

import { ReservationResult } from './ReservationResult';

/** The user's ticket for `event`, or the reason why there is none. */
export function Ticket({ event }: { event: CampusEvent }) {
  const { t } = useTranslation();
  const query = useReservationsQuery();
  const reservation = query.data?.find(({ eventId }) => eventId === event.id);
  const isCancelled = event.status === 'cancelled';
  if (reservation && !isCancelled)
    return <ReservationResult event={event} reservation={reservation} />;
  return (
    <DetailScreen leadingButton="close">
      {query.data ? (
        <EmptyState
          icon={TicketX}
          tone="neutral"
          title={t('reservations.noTicket')}
          message={
            isCancelled ? t('events.errors.event_cancelled') : t('reservations.noTicketMessage')
          }
          action={{
            label: t('reservations.backToEvent'),
            onPress: () => router.dismissTo(`/events/${event.id}`),
          }}
        />
      ) : (
        <QueryFallback query={query} shape="detail" />
      )}
    </DetailScreen>
  );
}
