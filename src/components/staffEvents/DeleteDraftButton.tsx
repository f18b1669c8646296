import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIsOffline } from '@/core/connectivity';
import { goBack } from '@/core/navigation';
import { showToast } from '@/core/toast';
import { deleteDraft, useIsDraftDeletable } from '@/domains/staffEvents/queries';

/** Renders nothing for a draft that has been published before. */
export function DeleteDraftButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isDeletable = useIsDraftDeletable(eventId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deleteDraft(eventId);
    showToast(t('staffEvents.delete.done'));
    goBack();
  }

  if (!isDeletable) return null;
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('staffEvents.delete.action')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('staffEvents.delete.title')}
        message={t('staffEvents.delete.message')}
        confirmLabel={t('staffEvents.delete.action')}
        isOpen={isConfirming}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
