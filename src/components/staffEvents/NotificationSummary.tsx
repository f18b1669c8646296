import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { ChangePreview } from '@/domains/staffEvents/queries';

/** Says how many students a change notifies. */
export function NotificationSummary({ preview }: { preview: ChangePreview }) {
  const { t } = useTranslation();
  const { notifiedCount, promotedCount } = preview;
  if (notifiedCount + promotedCount === 0) {
    return <Banner tone="neutral" icon={BellOff} title={t('staffEvents.confirmation.nobody')} />;
  }
  return (
    <>
      {notifiedCount > 0 && (
        <Banner
          tone="blue"
          icon={BellRing}
          title={t('staffEvents.confirmation.notified', { count: notifiedCount })}
          message={t('staffEvents.confirmation.notifiedMessage')}
        />
      )}
      {promotedCount > 0 && (
        <Banner
          tone="green"
          icon={UserCheck}
          title={t('staffEvents.confirmation.promoted', { count: promotedCount })}
          message={t('staffEvents.confirmation.promotedMessage')}
        />
      )}
    </>
  );
}
