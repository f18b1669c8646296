import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { formatReportTitle } from '@/domains/reports/format';
import { useLocalEdit } from '@/domains/reports/localEdits';
import { canWriteReports, isEditable } from '@/domains/reports/rules';
import type { OwnReport } from '@/domains/reports/types';
import { useUser } from '@/domains/session/store';

import { STATUS_STYLES } from './statusStyles';

export function OwnReportRow({ report }: { report: OwnReport }) {
  const { t } = useTranslation();
  const opensEditor = canWriteReports(useUser().role) && isEditable(report);
  const savedReports = useMemo(() => [report], [report]);
  const localEdit = useLocalEdit(report.id, savedReports);
  const date = formatDate(report.publishedAt ?? report.updatedAt, 'date');
  return (
    <ListRow
      leading={<IconTile {...STATUS_STYLES[report.status]} />}
      title={formatReportTitle(report)}
      subtitle={t(`reports.own.statuses.${report.status}.date`, { date })}
      onPress={() =>
        router.push(opensEditor ? `/my-reports/${report.id}/edit` : `/my-reports/${report.id}`)
      }
    >
      {!!report.rejectReason && (
        <Text variant="caption" color="amber" numberOfLines={4}>
          {report.rejectReason}
        </Text>
      )}
      {opensEditor && localEdit && (
        <Box isRow>
          <Badge label={t('reports.own.unsavedChanges')} tone="violet" />
        </Box>
      )}
    </ListRow>
  );
}
