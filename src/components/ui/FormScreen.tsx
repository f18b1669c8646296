import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { FormLayout, type FormLayoutProps } from './FormLayout';
import { TopBar, type TopBarProps } from './TopBar';

interface FormScreenProps
  extends Omit<FormLayoutProps, 'header'>, Pick<TopBarProps, 'title' | 'actions'> {
  hasUnsavedChanges: boolean;
}

/** A full-screen form. Leaving it by button, gesture or Android's back asks before losing text. */
export function FormScreen({ title, actions, hasUnsavedChanges, ...layoutProps }: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <>
      <FormLayout
        header={<TopBar leadingButton="close" title={title} actions={actions} />}
        {...layoutProps}
      />
      <ConfirmSheet
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isOpen={blockedAction !== null}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
