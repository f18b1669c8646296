import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { CountTile } from '@/components/ui/CountTile';
import { Text } from '@/components/ui/Text';
import { formatEventSummary } from '@/domains/events/format';
import { countByStatus, type Roster } from '@/domains/roster/entries';

export function RosterSummary({ event, entries }: Roster) {
  const { t } = useTranslation();
  const counts = countByStatus(entries);
  // Once nobody is expected, the no-shows are the more useful figure.
  const middleStatus = counts.confirmed === 0 && counts.no_show > 0 ? 'no_show' : 'confirmed';
  return (
    <Box gap="md">
      <Box gap="xxs">
        <Text variant="caption" color="mutedText">
          {formatEventSummary(event)}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {event.title}
        </Text>
      </Box>
      {event.status === 'cancelled' && (
        <Banner
          tone="red"
          title={t('events.errors.event_cancelled')}
          message={event.cancelReason}
        />
      )}
      <Box isRow isWrapping align="stretch" gap="sm">
        {(['attended', middleStatus, 'waitlisted'] as const).map((status) => (
          <CountTile key={status} label={t(`roster.tiles.${status}`)} count={counts[status]} />
        ))}
      </Box>
    </Box>
  );
}
