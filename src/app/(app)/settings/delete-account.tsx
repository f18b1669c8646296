import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionEffects } from '@/components/settings/DeletionEffects';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/core/connectivity';
import { useDevice } from '@/core/dependencies';
import { deleteAccount } from '@/domains/session/lifecycle';
import { useUser } from '@/domains/session/store';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const { email, role } = useUser();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <DetailScreen
      title={t('settings.deletion.action')}
      footer={
        <Button
          variant="danger"
          label={t('settings.deletion.action')}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <OfflineBanner message={t('settings.needsConnection')} />
      <Text>{t('settings.deletion.introduction', { email })}</Text>
      <DeletionEffects role={role} />
      <ConfirmSheet
        title={t('settings.deletion.confirmation.title')}
        message={t('settings.deletion.confirmation.message')}
        confirmLabel={t('settings.deletion.confirmation.confirm')}
        isOpen={isConfirming}
        onConfirm={() => deleteAccount(device)}
        onClose={() => setIsConfirming(false)}
      />
    </DetailScreen>
  );
}
