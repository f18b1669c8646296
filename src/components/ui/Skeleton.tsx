import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme';
import { duration, opacity, radius, size, spacing } from '@/tokens';

import { Box } from './Box';
import { RowGroup } from './RowGroup';

function Bar({ width, height = spacing.md }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

function SkeletonRows({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Box key={index} isRow gap="md" style={styles.row}>
          <Bar width={size.touchTarget} height={size.touchTarget} />
          <Box isFlexible gap="sm">
            <Bar width="75%" />
            <Bar width="45%" />
          </Box>
        </Box>
      ))}
    </RowGroup>
  );
}

/** The loading state of a list of rows, or of a detail screen. */
export function Skeleton({ shape }: { shape: 'list' | 'detail' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulse = useSharedValue(1);
  useEffect(() => {
    pulse.set(withRepeat(withTiming(opacity.pulse, { duration: duration.pulse }), -1, true));
  }, [pulse]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      <Bar width="25%" />
      {shape === 'list' ? (
        <SkeletonRows rowCount={5} />
      ) : (
        <>
          <Bar width="85%" height={spacing.xl} />
          <SkeletonRows rowCount={2} />
          <Bar width="100%" />
          <Bar width="90%" />
          <Bar width="60%" />
        </>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md, paddingTop: spacing.lg },
  row: { padding: spacing.lg },
  bar: { borderRadius: radius.tile, backgroundColor: colors.separator },
}));
