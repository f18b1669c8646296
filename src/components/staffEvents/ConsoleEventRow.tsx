import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTile } from '@/components/events/DateTile';
import { HOST_TONES } from '@/components/events/hostTones';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/core/text';
import { formatEventSummary, formatEventTime, formatEventVenue } from '@/domains/events/format';
import type { ConsoleEvent } from '@/domains/staffEvents/queries';
import { spacing } from '@/tokens';

import { listRowBadges } from './badges';

export function ConsoleEventRow({ event, now }: { event: ConsoleEvent; now: number }) {
  const { t } = useTranslation();
  // Drafts are not grouped by month, so their rows name it.
  const subtitle =
    event.status === 'draft'
      ? formatEventSummary(event)
      : joinDetails(formatEventTime(event), formatEventVenue(event));
  return (
    <ListRow
      leading={<DateTile event={event} />}
      title={event.title}
      subtitle={subtitle}
      trailing={null}
      onPress={() => router.push(`/console/events/${event.id}`)}
    >
      <Box isRow isWrapping style={styles.tags}>
        <Text variant="captionStrong" color={HOST_TONES[event.hostBody]}>
          {t(`events.hosts.${event.hostBody}`)}
        </Text>
        {listRowBadges(event, now).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Box>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: spacing.sm, rowGap: spacing.xs, marginTop: spacing.xxs },
});
