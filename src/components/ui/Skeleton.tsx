import { Fragment, type ReactElement, useEffect } from 'react';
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
import { Card } from './Card';
import { RowGroup } from './RowGroup';

function Bar({ width, height = spacing.md }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

function repeatElement(count: number, element: ReactElement): ReactElement[] {
  return Array.from({ length: count }, (_, index) => <Fragment key={index}>{element}</Fragment>);
}

const label = <Bar width="25%" />;

const title = <Bar width="85%" height={spacing.xl} />;

const paragraph = (
  <>
    <Bar width="100%" />
    <Bar width="90%" />
    <Bar width="60%" />
  </>
);

const tileWithText = (
  <Box isRow gap="md">
    <Bar width={size.touchTarget} height={size.touchTarget} />
    <Box isFlexible gap="sm">
      <Bar width="75%" />
      <Bar width="45%" />
    </Box>
  </Box>
);

const row = <View style={{ padding: spacing.lg }}>{tileWithText}</View>;

const countTile = (
  <Box isFlexible>
    <Card>
      <Bar width="50%" height={spacing.xl} />
      <Bar width="100%" />
    </Card>
  </Box>
);

const CONTENT_BY_SHAPE = {
  list: (
    <>
      {label}
      <RowGroup>{repeatElement(5, row)}</RowGroup>
    </>
  ),
  cards: repeatElement(
    3,
    <Card>
      {tileWithText}
      {paragraph}
    </Card>,
  ),
  counts: (
    <>
      <Box isRow gap="sm">
        {repeatElement(3, countTile)}
      </Box>
      {label}
      <RowGroup>{repeatElement(2, row)}</RowGroup>
    </>
  ),
  detail: (
    <>
      {label}
      {title}
      <RowGroup>{repeatElement(2, row)}</RowGroup>
      {paragraph}
    </>
  ),
  article: (
    <>
      {label}
      {title}
      {repeatElement(3, paragraph)}
    </>
  ),
  form: repeatElement(
    4,
    <>
      {label}
      <Bar width="100%" height={size.control} />
    </>,
  ),
};

export type SkeletonShape = keyof typeof CONTENT_BY_SHAPE;

/** A loading state in the shape of the content that replaces it. */
export function Skeleton({ shape }: { shape: SkeletonShape }) {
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
      {CONTENT_BY_SHAPE[shape]}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md, paddingTop: spacing.md },
  bar: { borderRadius: radius.tile, backgroundColor: colors.separator },
}));
