import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddToScheduleButton } from '@/components/schedule/AddToScheduleButton';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/core/connectivity';
import { useIsCompact } from '@/core/theme';
import { useFlags } from '@/domains/campus/queries';
import { getAvailability } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import type { Reservation } from '@/domains/reservations/rules';

interface EventActionsProps {
  event: CampusEvent;
  reservation: Reservation | undefined;
  now: number;
}

/** Also true after the reservation deadline, when the button is shown disabled. */
export function hasReservationButton({ event, reservation, now }: EventActionsProps): boolean {
  if (reservation) return reservation.status !== 'waitlisted';
  return getAvailability(event, now) !== 'notReservable';
}

function ReservationButton({ event, reservation, now }: EventActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const availability = getAvailability(event, now);

  if (reservation) {
    return (
      <Button
        icon={QrCode}
        label={t('reservations.ticket')}
        onPress={() => router.push(`/events/${event.id}/ticket`)}
        style={styles.button}
      />
    );
  }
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
  const flags = useFlags();
  const isCompact = useIsCompact();
  const isReservationShown = hasReservationButton(props);
  return (
    <Box isRow isWrapping gap="sm">
      {flags.schedule && (
        <AddToScheduleButton event={props.event} isIconOnly={isCompact && isReservationShown} />
      )}
      {isReservationShown && <ReservationButton {...props} />}
    </Box>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
