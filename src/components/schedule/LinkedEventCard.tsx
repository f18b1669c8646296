import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { EventSummaryRow } from '@/components/events/EventSummaryRow';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { CampusEvent } from '@/domains/events/types';

import { EventOverlapBanner } from './EventOverlapBanner';

/** Replaces the title, time and place fields of an item that follows an event. */
export function LinkedEventCard({ event }: { event: CampusEvent }) {
  const { t } = useTranslation();
  return (
    <Box gap="sm">
      <RowGroup>
        <EventSummaryRow event={event} onPress={() => router.push(`/events/${event.id}`)} />
      </RowGroup>
      <Text variant="caption" color="mutedText">
        {t('schedule.editor.followsEvent')}
      </Text>
      {event.status === 'cancelled' ? (
        <Banner
          tone="red"
          icon={Ban}
          title={t('events.detail.cancelled')}
          message={event.cancelReason}
        />
      ) : (
        <EventOverlapBanner event={event} />
      )}
    </Box>
  );
}
