import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/core/toast';
import type { CampusEvent } from '@/domains/events/types';
import { decideMissingEvent } from '@/domains/feeds/queries';

export function KeepEventSheet({ event, onClose }: { event: CampusEvent; onClose(): void }) {
  const { t } = useTranslation();

  async function keepEvent() {
    await decideMissingEvent(event.id, { decision: 'keep' });
    showToast(t('staff.feeds.keep.done'));
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t('staff.feeds.keep.title')}
      message={t('staff.feeds.keep.message', { title: event.title })}
      confirmLabel={t('staff.feeds.keep.confirm')}
      cancelLabel={t('staff.feeds.decideLater')}
      isOpen
      onConfirm={keepEvent}
      onClose={onClose}
    />
  );
}
