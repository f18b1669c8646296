import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { deleteDraft } from '@/domains/advice/mutations';

interface DeleteDraftButtonProps {
  messageId: string;
  onDeleted(): void;
}

export function DeleteDraftButton({ messageId, onDeleted }: DeleteDraftButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deleteDraft(messageId);
    showToast(t('advice.delete.done'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('advice.delete.action')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('advice.delete.title')}
        message={t('advice.delete.message')}
        confirmLabel={t('advice.delete.confirm')}
        isOpen={isConfirming}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
