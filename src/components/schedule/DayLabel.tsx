import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { countCalendarDays, formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';

const RELATIVE_DAY_NAMES: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

interface DayLabelProps {
  day: number;
  today: number;
  overlapCount?: number;
}

export function DayLabel({ day, today, overlapCount = 0 }: DayLabelProps) {
  const { t } = useTranslation();
  const dayName = RELATIVE_DAY_NAMES[countCalendarDays(today, day)];
  const date = formatDate(day, moment(day).isSame(today, 'year') ? 'day' : 'dateWithWeekday');
  return (
    <SectionLabel title={joinDetails(dayName && t(`schedule.${dayName}`), date)}>
      {overlapCount > 0 && (
        <Badge label={t('schedule.overlap.count', { count: overlapCount })} tone="amber" />
      )}
    </SectionLabel>
  );
}
