import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function OfflineSearch() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      tone="amber"
      title={t('search.offline.title')}
      message={t('search.offline.message')}
      action={{ label: t('common.website.open'), onPress: () => router.push('/website') }}
    />
  );
}
