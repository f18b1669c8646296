import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/core/dependencies';
import {
  requestPermissionOnce,
  useNotificationPermission,
} from '@/domains/notifications/permission';

/** For a screen on which the user has something to be reminded of. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const permission = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? {
          label: t('notifications.permission.openSettings'),
          onPress: notifications.openSystemSettings,
        }
      : {
          label: t('notifications.permission.allow'),
          onPress: () => requestPermissionOnce(notifications),
        };
  return (
    <Banner
      tone="blue"
      icon={BellOff}
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
      action={action}
    />
  );
}
