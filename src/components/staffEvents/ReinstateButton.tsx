import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { updateEvent, useStatusChangePreview } from '@/domains/staffEvents/queries';

import { StatusChangePreview } from './StatusChangePreview';

/** Publishes a cancelled event again. */
export function ReinstateButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const previewQuery = useStatusChangePreview(eventId, 'published', isConfirming);

  async function reinstateEvent() {
    await updateEvent(eventId, { status: 'published' });
    showToast(t('staffEvents.reinstate.done'));
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={RotateCcw}
        label={t('staffEvents.reinstate.action')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        variant="primary"
        title={t('staffEvents.reinstate.title')}
        message={t('staffEvents.reinstate.message')}
        confirmLabel={t('staffEvents.reinstate.confirm')}
        cancelLabel={t('staffEvents.reinstate.dismiss')}
        isOpen={isConfirming}
        onConfirm={reinstateEvent}
        onClose={() => setIsConfirming(false)}
      >
        <StatusChangePreview query={previewQuery} />
      </ConfirmSheet>
    </>
  );
}
