import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/core/text';
import { formatEventTime, formatEventVenue } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';
import { useIsFavoriteWaitingToSync } from '@/domains/favorites/queries';
import type { Reservation } from '@/domains/reservations/rules';
import { spacing } from '@/tokens';

import { DateTile } from './DateTile';
import { FavoriteButton } from './FavoriteButton';
import { getEventBadge } from './eventBadge';
import { HOST_TONES } from './hostTones';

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
  const badge = getEventBadge(event, reservation, now);
  return (
    <Box isRow align="flex-start" style={styles.row}>
      <Touchable onPress={() => router.push(`/events/${event.id}`)} style={styles.link}>
        <DateTile event={event} />
        <Box isFlexible gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="mutedText" numberOfLines={2}>
            {joinDetails(formatEventTime(event), formatEventVenue(event))}
          </Text>
          <Box isRow isWrapping style={styles.tags}>
            <Text variant="captionStrong" color={HOST_TONES[event.hostBody]}>
              {t(`events.hosts.${event.hostBody}`)}
            </Text>
            {badge && <Badge {...badge} />}
            {event.appOnly && <Badge label={t('events.appOnly')} tone="violet" />}
            {isWaitingToSync && <Badge label={t('common.waitingToSync')} />}
          </Box>
        </Box>
      </Touchable>
      <FavoriteButton event={event} isFavorite={isFavorite} />
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xxs, paddingRight: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  tags: { columnGap: spacing.sm, rowGap: spacing.xs, marginTop: spacing.xxs },
});
