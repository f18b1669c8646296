import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { useColors } from '@/core/theme';
import type { AgendaRow } from '@/domains/schedule/agenda';
import { radius, spacing } from '@/tokens';

import { EntryRow } from './EntryRow';
import { getEntryTone } from './entryTone';

const TIME_COLUMN_WIDTH = 40;
const OTHER_DAY_MARK = '…';

interface AgendaEntryRowProps extends AgendaRow {
  isOverlapping: boolean;
  now: number;
}

function EntryTimes({ entry, day }: AgendaRow) {
  const { t } = useTranslation();
  if (entry.event?.allDay) return <Text variant="badge">{t('events.allDay')}</Text>;
  const startText = entry.firstDay === day ? formatDate(entry.startsAt, 'time') : OTHER_DAY_MARK;
  const endText = entry.lastDay === day ? formatDate(entry.endsAt, 'time') : OTHER_DAY_MARK;
  return (
    <>
      <Text variant="mono">{startText}</Text>
      <Text variant="mono" color="mutedText">
        {entry.item?.isDeadline ? t('schedule.due') : endText}
      </Text>
    </>
  );
}

export function AgendaEntryRow({ entry, day, isOverlapping, now }: AgendaEntryRowProps) {
  const { t } = useTranslation();
  const minWidth = TIME_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const backgroundColor = useColors().tones[getEntryTone(entry)].text;
  const date = entry.event?.allDay
    ? formatDate(entry.lastDay, 'day')
    : formatDate(entry.endsAt, 'dayAndTime');
  const lastDayText = entry.lastDay > day && t('events.allDayUntil', { date });
  return (
    <EntryRow
      entry={entry}
      now={now}
      subtitle={joinDetails(lastDayText, entry.item?.company, entry.place)}
      badge={isOverlapping && { label: t('schedule.overlap.badge'), tone: 'amber' }}
      leading={
        <>
          <View style={{ minWidth }}>
            <EntryTimes entry={entry} day={day} />
          </View>
          <View style={[styles.toneBar, { backgroundColor }]} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  toneBar: { alignSelf: 'stretch', width: spacing.xs, borderRadius: radius.pill },
});
