import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIsOffline } from '@/core/connectivity';
import { withdrawReport } from '@/domains/reports/ownReports';

export function WithdrawButton({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('reports.own.withdraw.label')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('reports.own.withdraw.title')}
        message={t('reports.own.withdraw.message')}
        confirmLabel={t('reports.own.withdraw.confirm')}
        isOpen={isConfirming}
        onConfirm={() => withdrawReport(reportId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
