import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { hasErrorCode } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { hasDeadlinePassed, hasEnded } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import { updateEvent } from '@/domains/staffEvents/queries';

export function PublishButton({ event, now }: { event: CampusEvent; now: number }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  function findWarning(): string | null {
    if (hasEnded(event, now)) return t('staffEvents.publish.endedWarning');
    const isClosed = event.reservable && hasDeadlinePassed(event, now);
    return isClosed ? t('staffEvents.deadlinePassed') : null;
  }

  async function publishEvent() {
    try {
      await updateEvent(event.id, { status: 'published', version: event.version });
      showToast(t('staffEvents.publish.done'));
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      showToast(t('staffEvents.publish.conflict'));
    }
  }

  const warning = findWarning();
  return (
    <>
      <Button
        icon={Send}
        label={t('staffEvents.publish.action')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        variant="primary"
        title={t('staffEvents.publish.title')}
        message={t('staffEvents.publish.message')}
        confirmLabel={t('staffEvents.publish.confirm')}
        isOpen={isConfirming}
        onConfirm={publishEvent}
        onClose={() => setIsConfirming(false)}
      >
        {warning && <Banner title={warning} />}
      </ConfirmSheet>
    </>
  );
}
