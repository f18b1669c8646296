import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CampusEvent } from '@/domains/events/types';
import { countByStatus } from '@/domains/roster/entries';
import { useRosterQuery } from '@/domains/roster/queries';
import { radius, spacing } from '@/tokens';

const UNKNOWN_COUNT = '–';

export function ReservationCounts({ event }: { event: CampusEvent }) {
  const { t } = useTranslation();
  const entries = useRosterQuery(event.id).data?.entries;
  const counts = [
    ['reserved', event.occupiedCount],
    ['waitlisted', event.waitlistCount],
    ['attended', entries ? countByStatus(entries).attended : UNKNOWN_COUNT],
  ] as const;
  return (
    <Box isRow isWrapping gap="sm" align="stretch">
      {counts.map(([name, count]) => (
        <Card key={name} accessible style={styles.tile}>
          <Text variant="title">{count}</Text>
          <Text variant="caption" color="mutedText">
            {t(`staffEvents.manage.counts.${name}`)}
          </Text>
        </Card>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, minWidth: '25%', padding: spacing.md, borderRadius: radius.button },
});
