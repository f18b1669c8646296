import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/signIn/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <DetailScreen title={t('common.settings')}>
      <Button
        variant="secondary"
        label={t('signIn.signOut.action')}
        onPress={() => setIsSigningOut(true)}
      />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </DetailScreen>
  );
}
