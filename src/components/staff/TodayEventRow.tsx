import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatTimeAndVenue } from '@/domains/events/format';
import type { ConsoleEvent } from '@/domains/staffEvents/queries';
import { hasRoster } from '@/domains/staffEvents/rules';
import { spacing } from '@/tokens';

/** Opens the roster, or the event itself if it has none. */
export function TodayEventRow({ event }: { event: ConsoleEvent }) {
  const { t } = useTranslation();
  const { occupiedCount } = event;
  const attendedCount = event.counts.attended;
  const rowProps = {
    title: event.title,
    subtitle: formatTimeAndVenue(event),
  };

  if (!hasRoster(event)) {
    return (
      <ListRow {...rowProps} onPress={() => router.push(`/console/events/${event.id}`)}>
        <Box isRow style={styles.status}>
          <Badge label={t('staff.home.noRoster')} />
        </Box>
      </ListRow>
    );
  }
  return (
    <ListRow {...rowProps} onPress={() => router.push(`/console/events/${event.id}/roster`)}>
      <Box gap="sm" style={styles.status}>
        <ProgressBar label={t('staff.home.checkIn')} value={attendedCount} max={occupiedCount} />
        <Box isRow isWrapping gap="xs" justify="space-between">
          <Text variant="captionStrong" color="blue">
            {occupiedCount > 0
              ? t('staff.home.checkedIn', { attendedCount, occupiedCount })
              : t('staff.home.noReservations')}
          </Text>
          {event.waitlistCount > 0 && (
            <Badge
              tone="amber"
              label={t('staff.home.waitlisted', { count: event.waitlistCount })}
            />
          )}
        </Box>
      </Box>
    </ListRow>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: spacing.xs } });
