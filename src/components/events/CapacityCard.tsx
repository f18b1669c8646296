import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { hasDeadlinePassed } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';

export function CapacityCard({ event, now }: { event: CampusEvent; now: number }) {
  const { t } = useTranslation();
  const { capacity, remainingCapacity, occupiedCount, waitlistCount } = event;

  function getHeadline(): string {
    if (remainingCapacity === null) return t('events.detail.unlimited');
    if (remainingCapacity === 0) return t('events.badges.full');
    return t('events.detail.remainingCapacity', { count: remainingCapacity });
  }

  const deadlineKey = hasDeadlinePassed(event, now) ? 'closedAt' : 'reserveBy';
  return (
    <Card>
      <Box isRow isWrapping gap="sm" justify="space-between">
        <Text variant="heading">{getHeadline()}</Text>
        {capacity !== null && (
          <Text variant="mono" color="mutedText">
            {occupiedCount} / {capacity}
          </Text>
        )}
      </Box>
      {capacity !== null && (
        <ProgressBar
          label={t('events.detail.capacity', { count: capacity })}
          value={occupiedCount}
          max={capacity}
        />
      )}
      <Text variant="caption" color="mutedText">
        {joinDetails(
          t(`events.detail.${deadlineKey}`, {
            time: formatDate(event.reserveDeadline, 'dayAndTime'),
          }),
          waitlistCount > 0 && t('events.detail.waitlist', { count: waitlistCount }),
        )}
      </Text>
    </Card>
  );
}
