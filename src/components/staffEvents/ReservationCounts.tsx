import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CampusEvent } from '@/domains/events/types';
import { spacing } from '@/tokens';

export function ReservationCounts({ event }: { event: CampusEvent }) {
  const { t } = useTranslation();
  const counts = [
    ['reserved', event.occupiedCount],
    ['waitlisted', event.waitlistCount],
  ] as const;
  return (
    <Box isRow gap="sm" align="stretch">
      {counts.map(([name, count]) => (
        <Card key={name} style={styles.tile}>
          <Text variant="title">{count}</Text>
          <Text variant="caption" color="mutedText">
            {t(`staffEvents.manage.counts.${name}`)}
          </Text>
        </Card>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 0, padding: spacing.md } });
