import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

export interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  onDiscard?(): void;
}

/** Asks before the screen is left by button, gesture or Android's back. */
export function DiscardGuard({ hasUnsavedChanges, onDiscard }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isOpen={blockedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
