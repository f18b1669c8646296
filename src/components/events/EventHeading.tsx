import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import type { CampusEvent } from '@/domains/events/types';

import { HOST_TONES } from './hostTones';

/** The badges and title of a detail screen. */
export function EventHeading({
  event,
  statusBadge,
}: {
  event: CampusEvent;
  statusBadge?: BadgeProps;
}) {
  const { t } = useTranslation();
  return (
    <Box gap="md">
      <Box isRow isWrapping gap="sm">
        {statusBadge && <Badge {...statusBadge} />}
        <Badge label={t(`events.hosts.${event.hostBody}`)} tone={HOST_TONES[event.hostBody]} />
        {event.appOnly && <Badge label={t('events.appOnly')} tone="violet" />}
      </Box>
      <Text role="heading" variant="title">
        {event.title}
      </Text>
    </Box>
  );
}
