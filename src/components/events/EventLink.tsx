import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CampusEvent } from '@/domains/events/types';
import { spacing } from '@/tokens';

import { DateTile } from './DateTile';
import { HOST_TONES } from './hostTones';

interface EventLinkProps {
  event: CampusEvent;
  subtitle: string;
  badges: BadgeProps[];
  onPress(): void;
}

/** The tappable part of an event's row, for students and in the console. */
export function EventLink({ event, subtitle, badges, onPress }: EventLinkProps) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <DateTile event={event} />
      <Box isFlexible gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={2}>
          {subtitle}
        </Text>
        <Box isRow isWrapping style={styles.tags}>
          <Text variant="captionStrong" color={HOST_TONES[event.hostBody]}>
            {t(`events.hosts.${event.hostBody}`)}
          </Text>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Box>
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  tags: { columnGap: spacing.sm, rowGap: spacing.xs, marginTop: spacing.xxs },
});
