import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/profile/PersonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDevice } from '@/core/dependencies';
import { useFlags } from '@/domains/campus/queries';
import { updateProfile } from '@/domains/profile/queries';
import { useUser } from '@/domains/session/store';

export function ProfileSection() {
  const { t } = useTranslation();
  const device = useDevice();
  const user = useUser();
  const flags = useFlags();
  const [isSwitchingRole, setIsSwitchingRole] = useState(false);
  return (
    <>
      <RowGroup>
        <PersonRow person={user} onPress={() => router.push('/settings/profile')} />
        {flags.reports && user.role === 'student' && (
          <ListRow
            title={t('settings.offerHolder.action')}
            subtitle={t('settings.offerHolder.hint')}
            leading={<IconTile icon={Award} tone="green" />}
            onPress={() => setIsSwitchingRole(true)}
          />
        )}
        {flags.reports && user.role === 'offer_holder' && (
          <ListRow
            title={t('settings.myReports.title')}
            subtitle={t('settings.myReports.hint')}
            leading={<IconTile icon={NotebookPen} tone="violet" />}
            onPress={() => router.push('/my-reports')}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        variant="primary"
        title={t('settings.offerHolder.title')}
        message={t('settings.offerHolder.message')}
        confirmLabel={t('settings.offerHolder.confirm')}
        isOpen={isSwitchingRole}
        onConfirm={() => updateProfile(device, { role: 'offer_holder' })}
        onClose={() => setIsSwitchingRole(false)}
      />
    </>
  );
}
