import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { AttachmentEditor } from '@/components/attachments/AttachmentEditor';
import { CapacityCard } from '@/components/events/CapacityCard';
import { EventFacts } from '@/components/events/EventFacts';
import { EventHeading } from '@/components/events/EventHeading';
import { EventNotice } from '@/components/events/EventNotice';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useNow } from '@/core/clock';
import { hasEnded } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import { hasRoster } from '@/domains/staffEvents/rules';

import { ManagementActions } from './ManagementActions';
import { PublishButton } from './PublishButton';
import { ReinstateButton } from './ReinstateButton';
import { ReservationCounts } from './ReservationCounts';
import { getStatusBadge } from './badges';

export function EventManagement({ event, updatedAt }: { event: CampusEvent; updatedAt: number }) {
  const { t } = useTranslation();
  const now = useNow();
  const isDraft = event.status === 'draft';
  const isCancelled = event.status === 'cancelled';
  const isUpcoming = !isCancelled && !hasEnded(event, now);

  const rosterButton = hasRoster(event) && (
    <Button
      icon={Users}
      label={t('staffEvents.manage.roster')}
      onPress={() => router.push(`/console/events/${event.id}/roster`)}
    />
  );
  return (
    <DetailScreen
      actions={
        <IconButton
          icon={Pencil}
          label={t('staffEvents.manage.edit')}
          onPress={() => router.push(`/console/events/${event.id}/edit`)}
        />
      }
      footer={isDraft ? <PublishButton event={event} now={now} /> : rosterButton}
    >
      <OfflineBanner updatedAt={updatedAt} />
      <EventHeading event={event} statusBadge={getStatusBadge(event, now)} />
      {isDraft && <Banner icon={EyeOff} title={t('staffEvents.manage.draftNotice')} />}
      {(isCancelled || isUpcoming) && <EventNotice event={event} now={now} />}
      {isCancelled && <ReinstateButton eventId={event.id} />}
      {hasRoster(event) && <ReservationCounts event={event} />}
      <EventFacts event={event} reminderAt={undefined} />
      {isUpcoming && event.reservable && <CapacityCard event={event} now={now} />}
      <AttachmentEditor parentPath={`/events/${event.id}`} />
      {/* The key closes a sheet whose action has succeeded although its response was lost. */}
      <ManagementActions key={event.status} event={event} now={now} />
    </DetailScreen>
  );
}
