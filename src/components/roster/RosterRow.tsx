import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CampusEvent } from '@/domains/events/types';
import type { MarkAttendance } from '@/domains/roster/attendance';
import {
  canMarkAttendance,
  isExpectedAfterStart,
  type RosterEntry,
} from '@/domains/roster/entries';
import { formatEntryDetails, formatEntryName } from '@/domains/roster/format';
import { size, spacing } from '@/tokens';

import { AttendanceToggle } from './AttendanceToggle';
import { NoShowButton } from './NoShowButton';

interface RosterRowProps {
  event: CampusEvent;
  entry: RosterEntry;
  now: number;
  onOpen(): void;
  onMark: MarkAttendance;
}

export function RosterRow({ event, entry, now, onOpen, onMark }: RosterRowProps) {
  const { t } = useTranslation();
  const details = formatEntryDetails(entry);
  return (
    <Box isRow gap="sm" style={styles.row}>
      <Touchable onPress={onOpen} style={styles.identity}>
        <Text variant="bodyStrong" color={entry.isAccountDeleted ? 'mutedText' : 'text'}>
          {formatEntryName(entry)}
        </Text>
        {!!details && (
          <Text variant="caption" color="mutedText">
            {details}
          </Text>
        )}
        {!!entry.note && (
          <Box isRow gap="xs">
            <Icon icon={MessageSquareText} color="blue" size={size.smallIcon} />
            <Text variant="caption" color="blue" numberOfLines={1} style={styles.note}>
              {entry.note}
            </Text>
          </Box>
        )}
      </Touchable>
      {isExpectedAfterStart(event, entry, now) && <NoShowButton entry={entry} onMark={onMark} />}
      {canMarkAttendance(event, entry) && <AttendanceToggle entry={entry} onMark={onMark} />}
      {entry.position !== null && (
        <Badge tone="amber" label={t('roster.position', { position: entry.position })} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  identity: { flex: 1, justifyContent: 'center', gap: spacing.xxs, paddingVertical: spacing.md },
  note: { flex: 1 },
});
