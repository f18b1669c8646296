import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionList } from '@/components/ui/SectionList';
import { type AgendaEntry, groupEntriesByDay } from '@/domains/schedule/agenda';
import { getDay } from '@/domains/schedule/days';
import { listOpenDeadlines } from '@/domains/schedule/deadlines';
import { findOverlappingEntries } from '@/domains/schedule/overlaps';

import { AgendaEntryRow } from './AgendaEntryRow';
import { DayLabel } from './DayLabel';
import { DeadlineList } from './DeadlineList';
import { WeekStrip } from './WeekStrip';

interface AgendaListProps {
  entries: AgendaEntry[];
  /** The day at which the list starts. */
  selectedDay: number;
  onSelectDay(day: number): void;
  onAdd(): void;
  /** Rendered above the week strip. */
  header: ReactElement;
  now: number;
}

export function AgendaList(props: AgendaListProps) {
  const { entries, selectedDay, onSelectDay, onAdd, header, now } = props;
  const { t } = useTranslation();
  const today = getDay(now);
  const sections = useMemo(() => groupEntriesByDay(entries, selectedDay), [entries, selectedDay]);
  const overlappingEntries = useMemo(() => findOverlappingEntries(entries), [entries]);
  const isSelectedDayEmpty = !entries.some(
    (entry) => entry.firstDay <= selectedDay && selectedDay <= entry.lastDay,
  );

  function countOverlaps(day: number) {
    return sections.filter(
      (item) =>
        item.type === 'row' && item.row.day === day && overlappingEntries.has(item.row.entry),
    ).length;
  }

  return (
    <SectionList
      data={sections}
      getRowKey={({ entry }) => entry.key}
      renderHeader={({ key: day }) => (
        <DayLabel day={day} today={today} overlapCount={countOverlaps(day)} />
      )}
      renderRow={(row) => (
        <AgendaEntryRow {...row} isOverlapping={overlappingEntries.has(row.entry)} now={now} />
      )}
      ListHeaderComponent={
        <View>
          <Box gap="md">
            {header}
            <WeekStrip
              entries={entries}
              today={today}
              selectedDay={selectedDay}
              onSelect={onSelectDay}
            />
            {/* On another day, its plans follow the strip directly. */}
            {selectedDay === today && (
              <DeadlineList deadlines={listOpenDeadlines(entries)} now={now} />
            )}
          </Box>
          {isSelectedDayEmpty && (selectedDay !== today || sections.length === 0) && (
            <>
              <DayLabel day={selectedDay} today={today} />
              <RowGroup>
                <ListRow
                  title={t('schedule.emptyDay')}
                  titleColor="mutedText"
                  subtitle={t('common.create.plan')}
                  trailing={<Icon icon={Plus} color="blue" />}
                  onPress={onAdd}
                />
              </RowGroup>
            </>
          )}
        </View>
      }
    />
  );
}
