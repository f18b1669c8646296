import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getReservationBadge } from '@/components/events/eventBadge';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOffline } from '@/core/connectivity';
import { useColors } from '@/core/theme';
import { useIsEventRemoved } from '@/domains/events/queries';
import { useIsFavoriteWaitingToSync } from '@/domains/favorites/queries';
import { type AgendaEntry, hasItem, isCancelled } from '@/domains/schedule/agenda';
import { isOverdue } from '@/domains/schedule/deadlines';
import { getRefusalMessage } from '@/domains/schedule/items';
import { size, spacing } from '@/tokens';

import { DoneCheckbox } from './DoneCheckbox';

interface EntryRowProps {
  entry: AgendaEntry;
  leading: ReactNode;
  subtitle: string;
  /** Shown after the badges of the entry's own state. */
  badge: BadgeProps | false;
  now: number;
}

function useStatusBadges(entry: AgendaEntry, now: number): BadgeProps[] {
  const { t } = useTranslation();
  const { item, event, reservation } = entry;
  const isOffline = useIsOffline();
  const isFavoriteWaitingToSync = useIsFavoriteWaitingToSync(event?.id ?? '');
  const isEventRemoved = useIsEventRemoved(item?.eventId) && entry.endsAt > now;
  const badges: BadgeProps[] = [];
  if (isEventRemoved) badges.push({ label: t('schedule.eventRemoved'), tone: 'red' });
  if (isCancelled(entry)) badges.push({ label: t('events.badges.cancelled'), tone: 'red' });
  else if (reservation) badges.push(getReservationBadge(reservation));
  if (isOverdue(entry, now)) badges.push({ label: t('schedule.overdue'), tone: 'red' });
  if (item?.refusalCode) badges.push({ label: t('schedule.sync.refused'), tone: 'red' });
  if (isFavoriteWaitingToSync || (isOffline && item?.isQueued)) {
    badges.push({ label: t('common.waitingToSync') });
  }
  return badges;
}

function FavoriteMark() {
  const { t } = useTranslation();
  const color = useColors().favorite;
  return (
    <View
      collapsable={false}
      role="img"
      aria-label={t('schedule.favorite')}
      style={styles.favoriteMark}
    >
      <Star size={size.icon} color={color} fill={color} />
    </View>
  );
}

/** A row of either view. It opens the entry's item if there is one, and otherwise its event. */
export function EntryRow({ entry, leading, subtitle, badge, now }: EntryRowProps) {
  const { item, event } = entry;
  const badges = [...useStatusBadges(entry, now), ...(badge ? [badge] : [])];
  const isMuted = item?.isDone || isCancelled(entry);
  return (
    <Box isRow style={styles.row}>
      <Touchable
        onPress={() => router.push(item ? `/schedule-items/${item.id}` : `/events/${event?.id}`)}
        style={styles.link}
      >
        {leading}
        <Box isFlexible gap="xxs">
          <Text
            variant="bodyStrong"
            color={isMuted ? 'mutedText' : 'text'}
            numberOfLines={2}
            style={isCancelled(entry) && styles.cancelled}
          >
            {entry.title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="mutedText" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {badges.length > 0 && (
            <Box isRow isWrapping gap="xs" style={styles.badges}>
              {badges.map((badgeProps) => (
                <Badge key={badgeProps.label} {...badgeProps} />
              ))}
            </Box>
          )}
          {!!item?.refusalCode && (
            <Text variant="caption" color="red">
              {getRefusalMessage(item.refusalCode)}
            </Text>
          )}
        </Box>
        {entry.isFavorite && !item && <FavoriteMark />}
      </Touchable>
      {hasItem(entry) && <DoneCheckbox entry={entry} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  cancelled: { textDecorationLine: 'line-through' },
  badges: { marginTop: spacing.xxs },
  favoriteMark: { paddingRight: spacing.md },
});
