import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/signIn/SignOutSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function AccountSection() {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <SectionLabel title={t('settings.sections.account')} />
      <RowGroup>
        <ListRow
          title={t('signIn.signOut.action')}
          leading={<IconTile icon={LogOut} />}
          trailing={null}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          title={t('settings.deletion.action')}
          titleColor="red"
          leading={<IconTile icon={UserX} tone="red" />}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </>
  );
}
