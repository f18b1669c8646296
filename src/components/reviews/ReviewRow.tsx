import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IndustryTile } from '@/components/reports/IndustryTile';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { countCalendarDays } from '@/core/dates';
import { formatReportSummary, formatReportTitle } from '@/domains/reports/format';
import type { QueuedReport } from '@/domains/reports/types';

export function ReviewRow({ report, now }: { report: QueuedReport; now: number }) {
  const { t } = useTranslation();
  const dayCount = countCalendarDays(report.submittedAt, now);
  return (
    <ListRow
      leading={<IndustryTile industry={report.industry} />}
      title={formatReportTitle(report)}
      subtitle={formatReportSummary(report)}
      trailing={null}
      onPress={() => router.push(`/console/reviews/${report.id}`)}
    >
      <Box isRow isWrapping gap="xs">
        {dayCount > 0 ? (
          <Badge label={t('reports.review.waitingDays', { count: dayCount })} tone="amber" />
        ) : (
          <Badge label={t('reports.review.submittedToday')} tone="blue" />
        )}
        {report.version > 1 && <Badge label={t('reports.review.resubmitted')} tone="violet" />}
      </Box>
    </ListRow>
  );
}
