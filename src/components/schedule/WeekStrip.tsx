import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { DateTimePrompt } from '@/components/ui/DateTimePrompt';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DAYS_PER_WEEK, formatDate } from '@/core/dates';
import { useIsCompact } from '@/core/theme';
import { type AgendaEntry, listEntriesBetween } from '@/domains/schedule/agenda';
import { addDays, getDay, getWeekStart, listWeekDays } from '@/domains/schedule/days';
import { size, spacing } from '@/tokens';

import { DayCell } from './DayCell';

interface WeekStripProps {
  entries: AgendaEntry[];
  today: number;
  selectedDay: number;
  onSelect(day: number): void;
}

export function WeekStrip({ entries, today, selectedDay, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const isCompact = useIsCompact();
  const weekStart = getWeekStart(selectedDay, today);
  const month = formatDate(selectedDay, 'month');
  const arrows = [
    { icon: ChevronLeft, label: t('schedule.week.previous'), dayOffset: -DAYS_PER_WEEK },
    { icon: ChevronRight, label: t('schedule.week.next'), dayOffset: DAYS_PER_WEEK },
  ];

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <Box isRow>
        <Touchable
          aria-label={`${t('schedule.week.chooseDate')}, ${month}`}
          onPress={() => setIsChoosingDate(true)}
          style={styles.month}
        >
          <Text variant="captionStrong" style={styles.monthText}>
            {month}
          </Text>
          <Icon icon={ChevronDown} color="mutedText" size={size.smallIcon} />
        </Touchable>
        {selectedDay !== today && (
          <Touchable onPress={() => onSelect(today)} style={styles.control}>
            <Text variant="captionStrong" color="blue">
              {t('schedule.today')}
            </Text>
          </Touchable>
        )}
        {arrows.map(({ icon, label, dayOffset }) => (
          <Touchable
            key={dayOffset}
            aria-label={label}
            onPress={() => onSelect(addDays(weekStart, dayOffset))}
            style={styles.control}
          >
            <Icon icon={icon} color="mutedText" />
          </Touchable>
        ))}
      </Box>
      <Box role="radiogroup" isRow>
        {listWeekDays(weekStart).map((day) => (
          <DayCell
            key={day}
            day={day}
            entries={listEntriesBetween(entries, day, day)}
            isToday={day === today}
            isSelected={day === selectedDay}
            onPress={() => onSelect(day)}
          />
        ))}
      </Box>
      {isChoosingDate && (
        <DateTimePrompt
          mode="date"
          label={t('schedule.week.chooseDate')}
          initialValue={new Date(selectedDay)}
          onConfirm={(date) => onSelect(getDay(date.getTime()))}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs, paddingTop: 0, paddingBottom: spacing.sm },
  // Seven touch targets do not fit between the gutters of a narrow screen.
  compactCard: {
    marginHorizontal: -spacing.gutter,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
  monthText: { flexShrink: 1 },
  control: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
});
