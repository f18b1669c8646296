import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { countCalendarDays, DAYS_PER_WEEK, formatDate } from '@/core/dates';

interface WeekLabelProps {
  weekStart: number;
  eventCount: number;
  now: number;
}

export function WeekLabel({ weekStart, eventCount, now }: WeekLabelProps) {
  const { t } = useTranslation();

  function getTitle(): string {
    const daysAhead = countCalendarDays(now, weekStart);
    if (daysAhead <= 0) return t('events.weeks.current');
    if (daysAhead <= DAYS_PER_WEEK) return t('events.weeks.next');
    return t('events.weeks.later', { date: formatDate(weekStart, 'monthAndDay') });
  }

  return <SectionLabel title={getTitle()} detail={t('events.count', { count: eventCount })} />;
}
