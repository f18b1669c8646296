import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ReportFilter } from '@/domains/reports/filter';
import { useReportTimeline } from '@/domains/reports/queries';
import { listChartedSteps } from '@/domains/reports/timeline';
import type { ReportTimeline } from '@/domains/reports/types';
import { spacing } from '@/tokens';

import { TimelineChart, TimelineChartSkeleton, TimelineLegend } from './TimelineChart';
import { TimelineText } from './TimelineText';

// The chart's label column has a fixed width, in which larger text breaks inside words.
const MAX_CHART_FONT_SCALE = 1.3;

function TimelineContent({ timeline }: { timeline: ReportTimeline }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isText, setIsText] = useState(fontScale > MAX_CHART_FONT_SCALE);
  if (listChartedSteps(timeline).length === 0) {
    return (
      <Text variant="caption" color="mutedText">
        {t('reports.chart.tooFew', { minWriterCount: timeline.minWriterCount })}
      </Text>
    );
  }
  return (
    <>
      {isText ? <TimelineText timeline={timeline} /> : <TimelineChart timeline={timeline} />}
      <Box isRow gap="sm" style={styles.footer}>
        <Box isFlexible>{!isText && <TimelineLegend />}</Box>
        <Touchable onPress={() => setIsText(!isText)} style={styles.toggle}>
          <Text variant="captionStrong" color="blue">
            {t(isText ? 'reports.chart.showChart' : 'reports.chart.showText')}
          </Text>
        </Touchable>
      </Box>
    </>
  );
}

/** "When seniors did what", for the reports that match `filter`. */
export function TimelineCard({ filter }: { filter: ReportFilter }) {
  const { t } = useTranslation();
  const { data: timeline, isPending } = useReportTimeline(filter);
  if (!timeline && !isPending) return null;
  return (
    <Card>
      <Box isRow isWrapping gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {t('reports.chart.title')}
        </Text>
        {timeline && (
          <Text variant="caption" color="mutedText">
            {t('reports.reportCount', { count: timeline.reportCount })}
          </Text>
        )}
      </Box>
      {timeline ? <TimelineContent timeline={timeline} /> : <TimelineChartSkeleton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The toggle's touch target overlaps the card's own spacing.
  footer: { marginVertical: -spacing.sm },
  toggle: { justifyContent: 'center' },
});
