import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/core/theme';
import type { MarkAttendance } from '@/domains/roster/attendance';
import type { RosterEntry } from '@/domains/roster/entries';
import { formatEntryName } from '@/domains/roster/format';
import { radius, spacing } from '@/tokens';

interface AttendanceToggleProps {
  entry: RosterEntry;
  onMark: MarkAttendance;
}

export function AttendanceToggle({ entry, onMark }: AttendanceToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAttended = entry.status === 'attended';
  const isNoShow = entry.status === 'no_show';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isAttended}
      aria-label={t('roster.attendedToggle', { name: formatEntryName(entry) })}
      hitSlop={spacing.sm}
      onPress={() => onMark(entry, isAttended ? 'confirmed' : 'attended')}
      style={[styles.toggle, isAttended && styles.attended, isNoShow && styles.noShow]}
    >
      {isAttended && <Icon icon={Check} color="green" />}
      {isNoShow && <Icon icon={X} color="red" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  attended: { borderWidth: 0, backgroundColor: colors.tones.green.tint },
  noShow: { borderWidth: 0, backgroundColor: colors.tones.red.tint },
}));
