import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { STEP_KIND_STYLES } from '@/components/stepKinds/styles';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, useColors } from '@/core/theme';
import { computeTimelineLayout, type TimelineLayout } from '@/domains/reports/timeline';
import type { ReportTimeline } from '@/domains/reports/types';
import { radius, spacing } from '@/tokens';

const KIND_LABEL_WIDTH = 112;
const TRACK_HEIGHT = 14;
const AXIS_HEIGHT = 20;
const AXIS_LABEL_WIDTH = 56;
const AXIS_FONT_SCALE = 1.2;
const RANGE_OPACITY = 0.38;
const SKELETON_ROW_COUNT = 8;

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function KindRow({ bar }: { bar: TimelineLayout['bars'][number] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useColors().tones[STEP_KIND_STYLES[bar.kind].tone].text;
  const rangeStyle = { left: toPercent(bar.start), right: toPercent(1 - bar.end) };
  return (
    <Box isRow>
      <Text variant="caption" color="mutedText" style={styles.kindLabel}>
        {t(`common.stepKinds.${bar.kind}`)}
      </Text>
      <Box isFlexible style={styles.track}>
        <View style={styles.scale}>
          <View style={[styles.range, rangeStyle, { backgroundColor }]} />
          <View style={[styles.median, { left: toPercent(bar.median), backgroundColor }]} />
        </View>
      </Box>
    </Box>
  );
}

/** Outside the axis, the marker stays at the nearer end and points outwards. */
function ReaderMarker({ position }: { position: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const clampedPosition = Math.min(1, Math.max(0, position));
  const label = t('reports.chart.reader');
  return (
    <View style={[styles.readerMarker, { left: toPercent(clampedPosition) }]}>
      <View style={styles.readerLabel}>
        <Text variant="badge" color="background" maxFontSizeMultiplier={AXIS_FONT_SCALE}>
          {position < 0 && '‹ '}
          {label}
          {position > 1 && ' ›'}
        </Text>
      </View>
      {position === clampedPosition && <View style={styles.readerLine} />}
    </View>
  );
}

export function TimelineChart({ timeline }: { timeline: ReportTimeline }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bars, ticks, readerPosition } = computeTimelineLayout(timeline);
  return (
    <Box
      role="img"
      accessible
      aria-label={t('reports.chart.description')}
      gap="sm"
      style={[styles.chart, readerPosition !== null && styles.chartWithReader]}
    >
      {bars.map((bar) => (
        <KindRow key={bar.kind} bar={bar} />
      ))}
      <View style={styles.overlay}>
        {ticks.map(({ label, position }) => (
          <Text
            key={position}
            variant="badge"
            color="mutedText"
            isCentered
            maxFontSizeMultiplier={AXIS_FONT_SCALE}
            style={[styles.tick, { left: toPercent(position) }]}
          >
            {label}
          </Text>
        ))}
        {readerPosition !== null && <ReaderMarker position={readerPosition} />}
      </View>
    </Box>
  );
}

export function TimelineLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = [
    { label: t('reports.chart.median'), style: undefined },
    { label: t('reports.chart.middleHalf'), style: styles.rangeSwatch },
  ];
  return (
    <Box aria-hidden isRow isWrapping style={styles.legend}>
      {entries.map(({ label, style }) => (
        <Box key={label} isRow gap="xs">
          <View style={[styles.swatch, style]} />
          <Text variant="badge" color="mutedText">
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

export function TimelineChartSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Box accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.track} />
      ))}
    </Box>
  );
}

// Positions run between the centres of the track's round ends, so no mark overflows it.
const END_RADIUS = TRACK_HEIGHT / 2;

const useStyles = createThemedStyles((colors) => ({
  chart: { paddingBottom: AXIS_HEIGHT + spacing.xs },
  chartWithReader: { paddingTop: AXIS_HEIGHT + spacing.xxs },
  kindLabel: { width: KIND_LABEL_WIDTH },
  track: { height: TRACK_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.fill },
  scale: { flex: 1, marginHorizontal: END_RADIUS },
  range: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    marginHorizontal: -END_RADIUS,
    borderRadius: radius.pill,
    opacity: RANGE_OPACITY,
  },
  median: {
    position: 'absolute',
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    marginLeft: -END_RADIUS,
    borderRadius: radius.pill,
  },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: KIND_LABEL_WIDTH + END_RADIUS,
    right: END_RADIUS,
  },
  tick: {
    position: 'absolute',
    bottom: 0,
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
  },
  readerMarker: {
    position: 'absolute',
    top: 0,
    bottom: AXIS_HEIGHT,
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  readerLabel: {
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  readerLine: { flex: 1, width: spacing.xxs, backgroundColor: colors.text },
  legend: { columnGap: spacing.md },
  swatch: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.mutedText,
  },
  rangeSwatch: { width: spacing.lg, opacity: RANGE_OPACITY },
}));
