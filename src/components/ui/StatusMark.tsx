import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/core/theme';
import { radius, size, type Tone } from '@/tokens';

import { Icon } from './Icon';

/** The large round icon above a result or an empty state. */
export function StatusMark({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  return (
    <View style={[styles.mark, { backgroundColor: useColors().tones[tone].tint }]}>
      <Icon icon={icon} color={tone} size={size.largeIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
