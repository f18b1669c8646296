import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { deleteReport } from '@/domains/reports/ownReports';
import { useUser } from '@/domains/session/store';

export function DeleteReportButton({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const user = useUser();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deleteReport(user.id, reportId);
    showToast(t('reports.own.delete.done'));
    router.dismissTo('/my-reports');
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('reports.own.delete.label')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('reports.own.delete.title')}
        message={t('reports.own.delete.message')}
        confirmLabel={t('reports.own.delete.confirm')}
        isOpen={isConfirming}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
