import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { hasEnded } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';

interface EventNoticeProps {
  event: CampusEvent;
  /** A reservation outlives the switch that allowed it. */
  isReserved?: boolean;
  now: number;
}

/** Says why an event cannot be reserved in the app, unless its deadline is the reason. */
export function EventNotice({ event, isReserved, now }: EventNoticeProps) {
  const { t } = useTranslation();
  if (event.status === 'cancelled') {
    return (
      <Banner
        tone="red"
        icon={Ban}
        title={t('events.detail.cancelled')}
        message={event.cancelReason}
      />
    );
  }
  if (hasEnded(event, now))
    return <Banner tone="blue" icon={Info} title={t('events.detail.ended')} />;
  if (event.reservable || isReserved) return null;
  return (
    <Banner
      tone="blue"
      icon={Info}
      title={t('events.detail.hostHandlesReservation')}
      message={event.capacity ? t('events.detail.capacity', { count: event.capacity }) : null}
    />
  );
}
