import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ConsoleSummary } from '@/domains/staff/summary';
import { spacing, type Tone } from '@/tokens';

// Scaled with the text size, so that the tiles wrap instead of their words.
const MIN_TILE_WIDTH = 84;

interface Tile {
  field: Exclude<keyof ConsoleSummary, 'todayEvents'>;
  icon: LucideIcon;
  tone: Tone;
  href: Href;
}

const TILES: Tile[] = [
  { field: 'submittedReportCount', icon: ClipboardCheck, tone: 'amber', href: '/console/reviews' },
  {
    field: 'draftEventCount',
    icon: CalendarDays,
    tone: 'blue',
    href: '/console/events?group=drafts',
  },
  {
    field: 'draftMessageCount',
    icon: MessageSquareText,
    tone: 'green',
    href: '/console/messages?group=drafts',
  },
];

export function SummaryTiles({ summary }: { summary: ConsoleSummary }) {
  const { t } = useTranslation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Box isRow isWrapping gap="sm" align="stretch">
      {TILES.map(({ field, icon, tone, href }) => {
        const count = summary[field];
        if (count === null) return null;
        const label = t(`staff.home.tiles.${field}`);
        return (
          <Touchable
            key={field}
            aria-label={`${label}: ${count}`}
            onPress={() => router.push(href)}
            style={[styles.tile, { flexBasis }]}
          >
            <Card style={styles.card}>
              <Box isRow isWrapping justify="space-between">
                <Icon icon={icon} color={tone} />
                <Text variant="title" color={count > 0 ? 'text' : 'mutedText'}>
                  {count}
                </Text>
              </Box>
              <Text variant="captionStrong">{label}</Text>
            </Card>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
});
