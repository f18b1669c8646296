import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { StatusMark } from '@/components/ui/StatusMark';
import { Text } from '@/components/ui/Text';
import type { ReservedEvent } from '@/domains/reservations/rules';

import { TicketCard } from './TicketCard';

/** The screen after a reservation, which is also the ticket. */
export function ReservationResult({ event, reservation }: ReservedEvent) {
  const { t } = useTranslation();
  const { status, position } = reservation;
  const isWaitlisted = position !== null;
  const title =
    status === 'confirmed'
      ? t('reservations.confirmedTitle')
      : t(`reservations.statuses.${status}`);
  return (
    <DetailScreen
      leadingButton="close"
      footer={
        <Button
          label={t('reservations.backToEvent')}
          onPress={() => router.dismissTo(`/events/${event.id}`)}
        />
      }
    >
      <Box align="center" gap="sm">
        <StatusMark
          icon={isWaitlisted ? Hourglass : Check}
          tone={isWaitlisted ? 'amber' : 'green'}
        />
        <Text role="heading" variant="display" isCentered>
          {title}
        </Text>
        <Text color="mutedText" isCentered>
          {isWaitlisted
            ? t('reservations.position', { position })
            : t('reservations.confirmedMessage')}
        </Text>
      </Box>
      <TicketCard event={event} reservation={reservation} />
      <Text variant="caption" color="mutedText" isCentered>
        {isWaitlisted ? t('reservations.waitlistMessage') : t('reservations.ticketHint')}
      </Text>
    </DetailScreen>
  );
}
