import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { formatTimeAndVenue } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';
import { useIsFavoriteWaitingToSync } from '@/domains/favorites/queries';
import type { Reservation } from '@/domains/reservations/rules';
import { spacing } from '@/tokens';

import { EventLink } from './EventLink';
import { FavoriteButton } from './FavoriteButton';
import { getEventBadge } from './eventBadge';

interface EventRowProps {
  event: CampusEvent;
  reservation: Reservation | undefined;
  isFavorite: boolean;
  now: number;
}

export const EventRow = memo(function EventRow({
  event,
  reservation,
  isFavorite,
  now,
}: EventRowProps) {
  const { t } = useTranslation();
  const isWaitingToSync = useIsFavoriteWaitingToSync(event.id);
  const statusBadge = getEventBadge(event, reservation, now);
  const badges = statusBadge ? [statusBadge] : [];
  if (event.appOnly) badges.push({ label: t('events.appOnly'), tone: 'violet' });
  if (isWaitingToSync) badges.push({ label: t('common.waitingToSync') });

  return (
    <Box isRow align="flex-start" style={styles.row}>
      <EventLink
        event={event}
        subtitle={formatTimeAndVenue(event)}
        badges={badges}
        onPress={() => router.push(`/events/${event.id}`)}
      />
      <FavoriteButton event={event} isFavorite={isFavorite} />
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xxs, paddingRight: spacing.xs },
});
