import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { StatusMark } from '@/components/ui/StatusMark';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/core/clock';
import type { ReservedEvent } from '@/domains/reservations/rules';

import { TicketCard } from './TicketCard';
import { STATUS_STYLES } from './statusStyles';
import { getWaitlistMessage } from './waitlistMessage';

/** The screen after a reservation, which is also the ticket. */
export function ReservationResult({ event, reservation }: ReservedEvent) {
  const { t } = useTranslation();
  const now = useNow();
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
        <StatusMark {...STATUS_STYLES[status]} />
        <Text role="heading" variant="display" isCentered>
          {title}
        </Text>
        <Text color="mutedText" isCentered>
          {isWaitlisted && t('reservations.position', { position })}
          {status === 'confirmed' && t('reservations.confirmedMessage')}
        </Text>
      </Box>
      <TicketCard event={event} reservation={reservation} />
      <Text variant="caption" color="mutedText" isCentered>
        {isWaitlisted ? getWaitlistMessage(event, now) : t('reservations.ticketHint')}
      </Text>
    </DetailScreen>
  );
}
