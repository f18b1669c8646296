import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function RestoredEditBanner({ onDiscard }: { onDiscard(): unknown }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        tone="violet"
        icon={RotateCcw}
        title={t('common.restored')}
        action={{ label: t('reports.writer.startOver'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isOpen={isConfirming}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
