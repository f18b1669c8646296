import { StyleSheet, View } from 'react-native';

import { useColors } from '@/core/theme';
import { radius, spacing, type Tone } from '@/tokens';

import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().tones[tone].tint }]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
  },
});
