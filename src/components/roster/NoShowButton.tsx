import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { MarkAttendance } from '@/domains/roster/attendance';
import type { RosterEntry } from '@/domains/roster/entries';
import { formatEntryName } from '@/domains/roster/format';

export function NoShowButton({ entry, onMark }: { entry: RosterEntry; onMark: MarkAttendance }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('roster.markNoShow', { name: formatEntryName(entry) })}
      onPress={() => onMark(entry, 'no_show')}
      style={styles.button}
    >
      <Icon icon={X} color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
