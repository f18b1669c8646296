import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTile } from '@/components/events/DateTile';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/core/api/types';
import { useIsOffline } from '@/core/connectivity';
import { joinDetails } from '@/core/text';
import { formatEventSummary } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';
import { countReservations } from '@/domains/staffEvents/rules';
import { spacing } from '@/tokens';

interface MissingEventRowProps {
  event: CampusEvent;
  onSelect(decision: Schemas['Decision']): void;
}

export function MissingEventRow({ event, onSelect }: MissingEventRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = countReservations(event);
  return (
    <Box gap="md" style={styles.row}>
      <Box isRow gap="md" align="flex-start">
        <DateTile event={event} />
        <Box isFlexible gap="xxs">
          <Text variant="bodyStrong">{event.title}</Text>
          <Text variant="caption" color="mutedText">
            {formatEventSummary(event)}
          </Text>
          <Text variant="captionStrong" color="amber">
            {joinDetails(
              t('staff.feeds.missing.reason'),
              count > 0 && t('staff.feeds.missing.reservationCount', { count }),
            )}
          </Text>
        </Box>
      </Box>
      <Box isRow isWrapping gap="sm">
        <Button
          variant="tinted"
          label={t('staff.feeds.keep.action')}
          isDisabled={isOffline}
          onPress={() => onSelect('keep')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('staff.feeds.cancel')}
          isDisabled={isOffline}
          onPress={() => onSelect('cancel')}
          style={styles.button}
        />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg }, button: { flexGrow: 1 } });
