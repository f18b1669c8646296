import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/core/dates';
import type { ItemEntry } from '@/domains/schedule/agenda';
import { getCountdown } from '@/domains/schedule/deadlines';
import { spacing } from '@/tokens';

import { CountdownRing } from './CountdownRing';
import { DoneCheckbox } from './DoneCheckbox';

const CARD_WIDTH = 256;
const INITIAL_CARD_COUNT = 3;

function DeadlineCard({ entry, width, now }: { entry: ItemEntry; width: number; now: number }) {
  const { t } = useTranslation();
  const countdown = getCountdown(entry.startsAt, now);
  const isOverdue = countdown.unit === 'overdue';
  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        onPress={() => router.push(`/schedule-items/${entry.item.id}`)}
        style={styles.link}
      >
        <CountdownRing {...countdown} />
        <Box isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {entry.title}
          </Text>
          {!!entry.item.company && (
            <Text variant="caption" color="mutedText" numberOfLines={1}>
              {entry.item.company}
            </Text>
          )}
          <Text variant="badge" color={countdown.isUrgent ? 'red' : 'mutedText'}>
            {isOverdue ? t('schedule.overdue') : formatDate(entry.startsAt, 'dayAndTime')}
          </Text>
        </Box>
      </Touchable>
      <DoneCheckbox entry={entry} />
    </Card>
  );
}

export function DeadlineList({ deadlines, now }: { deadlines: ItemEntry[]; now: number }) {
  const { t } = useTranslation();
  const { width: screenWidth, fontScale } = useWindowDimensions();
  if (deadlines.length === 0) return null;
  const fullWidth = screenWidth - 2 * spacing.gutter;
  const cardWidth =
    deadlines.length === 1 ? fullWidth : Math.min(CARD_WIDTH * fontScale, fullWidth);
  return (
    <Box gap="sm">
      <Box isRow gap="sm">
        <Text role="heading" variant="heading">
          {t('schedule.deadlines')}
        </Text>
        <Text variant="mono" color="mutedText">
          {deadlines.length}
        </Text>
      </Box>
      <FlatList
        horizontal
        data={deadlines}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item: entry }) => <DeadlineCard entry={entry} width={cardWidth} now={now} />}
        initialNumToRender={INITIAL_CARD_COUNT}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the cards' shadows inside the list, and the margin takes it back.
  list: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
