import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { EventLink } from '@/components/events/EventLink';
import { Box } from '@/components/ui/Box';
import { formatEventSummary, formatTimeAndVenue } from '@/domains/events/format';
import type { ConsoleEvent } from '@/domains/staffEvents/queries';
import { spacing } from '@/tokens';

import { listRowBadges } from './badges';

export function ConsoleEventRow({ event, now }: { event: ConsoleEvent; now: number }) {
  // Drafts are not grouped by month, so their rows name it.
  const subtitle = event.status === 'draft' ? formatEventSummary(event) : formatTimeAndVenue(event);
  return (
    <Box isRow style={styles.row}>
      <EventLink
        event={event}
        subtitle={subtitle}
        badges={listRowBadges(event, now)}
        onPress={() => router.push(`/console/events/${event.id}`)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.lg } });
