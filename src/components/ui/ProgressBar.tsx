import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme';
import { duration, radius, spacing } from '@/tokens';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const styles = useStyles();
  const percent = max > 0 ? (100 * value) / max : 0;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: duration.normal }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.fill },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
