import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/core/clock';
import { useIsOffline } from '@/core/connectivity';
import { formatTimestamp } from '@/core/dates';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the screen's query; 0 if it has never loaded. */
  updatedAt?: number;
  /** Replaces the time, e.g. to say which action needs a connection. */
  message?: string;
}

export function OfflineBanner({ updatedAt, message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const now = useNow();
  if (!useIsOffline()) return null;
  const updateMessage = updatedAt
    ? t('common.offline.lastUpdated', { time: formatTimestamp(updatedAt, now) })
    : t('common.offline.neverUpdated');
  return (
    <Banner
      icon={WifiOff}
      title={t('common.offline.title')}
      message={message ?? updateMessage}
      action={{ label: t('common.offline.openWebsite'), onPress: () => router.push('/website') }}
    />
  );
}
