import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { deleteLocalEdit, useLocalEdit } from '@/domains/reports/localEdits';
import { canWriteReports } from '@/domains/reports/rules';
import type { OwnReport } from '@/domains/reports/types';
import { useUser } from '@/domains/session/store';

import { ReportForm } from './ReportForm';

/** Opens the form of `report`, or of a new report for null, with the typing stored on the phone. */
export function ReportEditor({ report }: { report: OwnReport | null }) {
  const { t } = useTranslation();
  const user = useUser();
  const reportId = report?.id ?? null;
  const localEdit = useLocalEdit(reportId);
  const [isDiscarded, setIsDiscarded] = useState(false);

  async function discardLocalEdit() {
    await deleteLocalEdit(user.id, reportId);
    setIsDiscarded(true);
  }

  if (!canWriteReports(user.role)) {
    return (
      <DetailScreen leadingButton="close">
        <EmptyState
          icon={Award}
          title={t('reports.writer.notOfferHolder.title')}
          message={t('reports.writer.notOfferHolder.message')}
          action={{ label: t('common.settings'), onPress: () => router.push('/settings') }}
        />
      </DetailScreen>
    );
  }
  if (localEdit === undefined) {
    return (
      <DetailScreen leadingButton="close">
        <Skeleton shape="form" />
      </DetailScreen>
    );
  }
  return (
    <ReportForm
      // Remounts the form with the saved content.
      key={String(isDiscarded)}
      report={report}
      localEdit={isDiscarded ? null : localEdit}
      onDiscardLocalEdit={discardLocalEdit}
    />
  );
}
