import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddToScheduleButton } from '@/components/schedule/AddToScheduleButton';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/core/connectivity';
import { getAvailability } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import type { Reservation } from '@/domains/reservations/rules';

interface EventActionsProps {
  event: CampusEvent;
  reservation: Reservation | undefined;
  now: number;
}

function ReservationButton({ event, reservation, now }: EventActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const availability = getAvailability(event, now);

  if (reservation) {
    if (reservation.status === 'waitlisted') return null;
    return (
      <Button
        icon={QrCode}
        label={t('reservations.ticket')}
        onPress={() => router.push(`/events/${event.id}/ticket`)}
        style={styles.button}
      />
    );
  }
  if (availability === 'notReservable') return null;
  return (
    <Button
      label={availability === 'closed' ? t('events.badges.closed') : t('reservations.reserve')}
      isDisabled={availability === 'closed' || isOffline}
      onPress={() => router.push(`/events/${event.id}/reserve`)}
      style={styles.button}
    />
  );
}

/** The footer of an event that is neither cancelled nor over. */
export function EventActions(props: EventActionsProps) {
  return (
    <Box isRow isWrapping gap="sm">
      <AddToScheduleButton event={props.event} style={styles.button} />
      <ReservationButton {...props} />
    </Box>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
