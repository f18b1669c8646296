import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountSection } from '@/components/settings/AccountSection';
import { GeneralSection } from '@/components/settings/GeneralSection';
import { NotificationSection } from '@/components/settings/NotificationSection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { DetailScreen } from '@/components/ui/DetailScreen';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('common.settings')}>
      <OfflineBanner message={t('settings.needsConnection')} />
      <View>
        <ProfileSection />
        <NotificationSection />
        <GeneralSection />
        <AccountSection />
      </View>
    </DetailScreen>
  );
}
