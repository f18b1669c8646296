import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ReportView } from '@/components/reports/ReportView';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { isEditable } from '@/domains/reports/rules';
import type { OwnReport } from '@/domains/reports/types';

import { DeleteReportButton } from './DeleteReportButton';
import { WithdrawButton } from './WithdrawButton';
import { STATUS_STYLES } from './statusStyles';

export function OwnReportDetail({ report }: { report: OwnReport }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      actions={<DeleteReportButton reportId={report.id} />}
      footer={
        isEditable(report) ? (
          <Button
            icon={Pencil}
            label={t('reports.writer.editTitle')}
            onPress={() => router.push(`/my-reports/${report.id}/edit`)}
          />
        ) : (
          <WithdrawButton reportId={report.id} />
        )
      }
    >
      <OfflineBanner message={t('reports.own.needsConnection')} />
      <Banner
        {...STATUS_STYLES[report.status]}
        title={t(`reports.own.statuses.${report.status}.label`)}
        message={report.rejectReason ?? t(`reports.own.statuses.${report.status}.description`)}
      />
      <ReportView report={report} />
    </DetailScreen>
  );
}
