import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/core/dates';
import { createThemedStyles, useColors } from '@/core/theme';
import type { AgendaEntry } from '@/domains/schedule/agenda';
import { radius, spacing } from '@/tokens';

import { getEntryTone } from './entryTone';

const MAX_DOT_COUNT = 3;
const DOT_DIAMETER = 6;
// Seven cells share one row, at any text size.
const MAX_FONT_SCALE = 1.2;

interface DayCellProps {
  day: number;
  entries: AgendaEntry[];
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function DayCell({ day, entries, isToday, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();
  const planCount = t('schedule.planCount', { count: entries.length });
  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(day, 'longDay')}, ${planCount}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <Text
        variant="badge"
        color={isSelected || isToday ? 'blue' : 'mutedText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isToday ? t('schedule.today') : formatDate(day, 'weekday')}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'blue' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(day, 'dayOfMonth')}
      </Text>
      <Box isRow gap="xxs" style={styles.dots}>
        {entries.slice(0, MAX_DOT_COUNT).map((entry) => (
          <View
            key={entry.key}
            style={[styles.dot, { backgroundColor: tones[getEntryTone(entry)].text }]}
          />
        ))}
      </Box>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.tones.blue.tint },
  dots: { height: DOT_DIAMETER },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: radius.pill },
}));
