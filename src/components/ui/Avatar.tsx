import { StyleSheet, View } from 'react-native';

import { useColors } from '@/core/theme';
import { radius, size, type Tone } from '@/tokens';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  diameter?: number;
}

export function Avatar({ name, tone = 'blue', diameter = size.touchTarget }: AvatarProps) {
  const backgroundColor = useColors().tones[tone].tint;
  const [initial] = Array.from(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.2}>
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
