import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { hasEnded } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import { updateEvent } from '@/domains/staffEvents/queries';
import { canUnpublish } from '@/domains/staffEvents/rules';

import { CancelEventSheet } from './CancelEventSheet';
import { DeleteDraftButton } from './DeleteDraftButton';

export function ManagementActions({ event, now }: { event: CampusEvent; now: number }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'unpublish' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function unpublishEvent() {
    await updateEvent(event.id, { status: 'draft' });
    showToast(t('staffEvents.unpublish.done'));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Eye} tone="blue" />}
          title={t('staffEvents.manage.viewAsStudent')}
          onPress={() => router.push(`/events/${event.id}`)}
        />
        <ListRow
          leading={<IconTile icon={Copy} tone="violet" />}
          title={t('staffEvents.manage.duplicate')}
          onPress={() =>
            router.push({ pathname: '/console/events/new', params: { copyOf: event.id } })
          }
        />
        {canUnpublish(event) && (
          <ListRow
            leading={<IconTile icon={EyeOff} tone="amber" />}
            title={t('staffEvents.unpublish.action')}
            onPress={() => setOpenSheet('unpublish')}
          />
        )}
      </RowGroup>
      {event.status === 'published' && !hasEnded(event, now) && (
        <Button
          variant="dangerLink"
          label={t('staffEvents.cancel.action')}
          isDisabled={isOffline}
          onPress={() => setOpenSheet('cancel')}
        />
      )}
      {event.status === 'draft' && <DeleteDraftButton eventId={event.id} />}
      <CancelEventSheet
        event={event}
        isOpen={openSheet === 'cancel'}
        onConfirm={(cancelReason) => updateEvent(event.id, { status: 'cancelled', cancelReason })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={t('staffEvents.unpublish.title')}
        message={t('staffEvents.unpublish.message')}
        confirmLabel={t('staffEvents.unpublish.confirm')}
        isOpen={openSheet === 'unpublish'}
        onConfirm={unpublishEvent}
        onClose={closeSheet}
      />
    </>
  );
}
