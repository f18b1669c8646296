import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { ReservationCard } from '@/components/reservations/ReservationCard';
import { EventOverlapBanner } from '@/components/schedule/EventOverlapBanner';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Box } from '@/components/ui/Box';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/core/clock';
import { useDevice } from '@/core/dependencies';
import { useFlags } from '@/domains/campus/queries';
import { hasEnded } from '@/domains/events/availability';
import { formatEventSummary } from '@/domains/events/format';
import { useEvents } from '@/domains/events/queries';
import type { CampusEvent } from '@/domains/events/types';
import { useFavoriteIds } from '@/domains/favorites/queries';
import { useNextReminderTime } from '@/domains/reminders/useNextReminderTime';
import { useReservations } from '@/domains/reservations/queries';

import { CapacityCard } from './CapacityCard';
import { EventActions, hasReservationButton } from './EventActions';
import { EventFacts } from './EventFacts';
import { EventHeading } from './EventHeading';
import { EventNotice } from './EventNotice';
import { FavoriteButton } from './FavoriteButton';

export function EventDetail({ event }: { event: CampusEvent }) {
  const { t } = useTranslation();
  const device = useDevice();
  const flags = useFlags();
  const now = useNow();
  const { dataUpdatedAt } = useEvents();
  const isFavorite = useFavoriteIds().has(event.id);
  const reservation = useReservations().get(event.id);
  const reminderAt = useNextReminderTime(event, now);
  const isUpcoming = event.status !== 'cancelled' && !hasEnded(event, now);
  const hasActions =
    isUpcoming && (flags.schedule || hasReservationButton({ event, reservation, now }));

  function shareEvent() {
    const lines = [event.title, formatEventSummary(event), event.sourceUrl];
    void device.shareText(lines.filter(Boolean).join('\n'));
  }

  return (
    <DetailScreen
      actions={
        <>
          <IconButton icon={Share} label={t('events.detail.share')} onPress={shareEvent} />
          <FavoriteButton isFramed event={event} isFavorite={isFavorite} />
        </>
      }
      footer={hasActions && <EventActions event={event} reservation={reservation} now={now} />}
    >
      <OfflineBanner updatedAt={dataUpdatedAt} />
      {isUpcoming && (isFavorite || reservation) && <PermissionBanner />}
      <EventHeading event={event} />
      <EventNotice event={event} isReserved={!!reservation} now={now} />
      {isUpcoming && <EventOverlapBanner event={event} />}
      <EventFacts event={event} reminderAt={reminderAt} />
      {isUpcoming && reservation && (
        <ReservationCard event={event} reservation={reservation} now={now} />
      )}
      {isUpcoming && event.reservable && <CapacityCard event={event} now={now} />}
      {!!event.description && (
        <Box gap="xs">
          <Text role="heading" variant="heading">
            {t('events.detail.about')}
          </Text>
          <Text variant="paragraph" selectable>
            {event.description}
          </Text>
        </Box>
      )}
      <AttachmentList parentPath={`/events/${event.id}`} />
    </DetailScreen>
  );
}
