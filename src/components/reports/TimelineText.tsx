import { useTranslation } from 'react-i18next';

import { STEP_KIND_STYLES } from '@/components/stepKinds/styles';
import { Box } from '@/components/ui/Box';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatDayOffset, formatQuartileRange, listChartedSteps } from '@/domains/reports/timeline';
import type { ReportTimeline } from '@/domains/reports/types';

/** The text alternative of `TimelineChart`. */
export function TimelineText({ timeline }: { timeline: ReportTimeline }) {
  const { t } = useTranslation();
  const { readerDayOffset } = timeline;
  return (
    <Box gap="md">
      {listChartedSteps(timeline).map((step) => (
        <Box key={step.kind} accessible isRow gap="md">
          <IconTile {...STEP_KIND_STYLES[step.kind]} />
          <Box isFlexible>
            <Text variant="bodyStrong">{t(`common.stepKinds.${step.kind}`)}</Text>
            <Text variant="caption">{formatDayOffset(timeline, step.median)}</Text>
            <Text variant="caption" color="mutedText">
              {formatQuartileRange(timeline, step)}
            </Text>
          </Box>
        </Box>
      ))}
      {readerDayOffset !== null && (
        <Text variant="captionStrong">
          {t('reports.chart.readerToday', { time: formatDayOffset(timeline, readerDayOffset) })}
        </Text>
      )}
    </Box>
  );
}
