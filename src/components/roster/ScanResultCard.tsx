import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/core/text';
import { useColors } from '@/core/theme';
import { useAnnouncement } from '@/core/useAnnouncement';
import { radius, size, spacing, type Tone } from '@/tokens';

export interface ScanResultCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  name?: string;
  details?: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function ScanResultCard(props: ScanResultCardProps) {
  const { icon, tone, title, name, details, message, action } = props;
  const colors = useColors();
  useAnnouncement(joinDetails(title, name));

  return (
    <Box gap="md" style={[styles.card, { backgroundColor: colors.tones[tone].tint }]}>
      <Box isRow gap="md">
        <View style={[styles.mark, { backgroundColor: colors.tones[tone].text }]}>
          <Icon icon={icon} color="background" size={size.largeIcon} />
        </View>
        <Box isFlexible gap="xxs">
          <Text role="heading" variant="title" color={tone}>
            {title}
          </Text>
          {!!name && <Text variant="heading">{name}</Text>}
          {!!details && <Text variant="caption">{details}</Text>}
        </Box>
      </Box>
      {!!message && <Text>{message}</Text>}
      {action && <Button {...action} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
  mark: { padding: spacing.md, borderRadius: radius.pill },
});
