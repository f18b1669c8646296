import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { CountTile } from '@/components/ui/CountTile';
import type { CampusEvent } from '@/domains/events/types';
import { countByStatus } from '@/domains/roster/entries';
import { useRosterQuery } from '@/domains/roster/queries';

export function ReservationCounts({ event }: { event: CampusEvent }) {
  const { t } = useTranslation();
  const entries = useRosterQuery(event.id).data?.entries;
  const counts = [
    ['reserved', event.occupiedCount],
    ['waitlisted', event.waitlistCount],
    ['attended', entries && countByStatus(entries).attended],
  ] as const;
  return (
    <Box isRow isWrapping gap="sm" align="stretch">
      {counts.map(([name, count]) => (
        <CountTile key={name} label={t(`staffEvents.manage.counts.${name}`)} count={count} />
      ))}
    </Box>
  );
}
