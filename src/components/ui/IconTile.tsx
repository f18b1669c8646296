import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/core/theme';
import { radius, size, type Tone } from '@/tokens';

import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: useColors().tones[tone].tint }]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
