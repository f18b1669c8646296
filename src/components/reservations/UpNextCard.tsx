import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getReservationBadge } from '@/components/events/eventBadge';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate, formatDaysAhead } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { createThemedStyles, useColors } from '@/core/theme';
import { formatEventVenue, getFirstDay } from '@/domains/events/format';
import type { ReservedEvent } from '@/domains/reservations/rules';
import { radius, size, spacing } from '@/tokens';

export function UpNextCard({ event, reservation, now }: ReservedEvent & { now: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const startText = formatDate(getFirstDay(event), event.allDay ? 'day' : 'dayAndTime');
  return (
    <Card isPrimary>
      <Box isRow isWrapping gap="sm" justify="space-between">
        <View style={styles.tag}>
          <Text variant="label" color="onAccent">
            {joinDetails(t('reservations.upNext'), getReservationBadge(reservation).label)}
          </Text>
        </View>
        <Text variant="mono" color="onAccent">
          {formatDaysAhead(getFirstDay(event), now)}
        </Text>
      </Box>
      <Box isRow gap="md">
        <Touchable onPress={() => router.push(`/events/${event.id}`)} style={styles.link}>
          <Text variant="heading" color="onAccent" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="onAccent" numberOfLines={2}>
            {joinDetails(startText, formatEventVenue(event))}
          </Text>
        </Touchable>
        {reservation.status === 'confirmed' && (
          <Touchable
            aria-label={t('reservations.showTicket')}
            onPress={() => router.push(`/events/${event.id}/ticket`)}
            style={styles.ticketButton}
          >
            <QrCode size={size.icon} color={colors.primary} />
          </Touchable>
        )}
      </Box>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryInset,
  },
  link: { flex: 1, justifyContent: 'center' },
  ticketButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.onAccent,
  },
}));
