import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOffline } from '@/core/connectivity';
import { goBack } from '@/core/navigation';
import { showToast } from '@/core/toast';
import { hasEnded } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import { deleteDraft, isDeletable } from '@/domains/staffEvents/queries';

import { CancelEventSheet } from './CancelEventSheet';

export function ManagementActions({ event, now }: { event: CampusEvent; now: number }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function confirmDeletion() {
    await deleteDraft(event.id);
    showToast(t('staffEvents.delete.done'));
    goBack();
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
        {event.status === 'published' && !hasEnded(event, now) && (
          <Button
            variant="dangerLink"
            label={t('staffEvents.cancel.action')}
            isDisabled={isOffline}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
        {isDeletable(event) && (
          <Button
            variant="dangerLink"
            label={t('staffEvents.delete.action')}
            isDisabled={isOffline}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </RowGroup>
      <CancelEventSheet eventId={event.id} isOpen={openSheet === 'cancel'} onClose={closeSheet} />
      <ConfirmSheet
        title={t('staffEvents.delete.title')}
        message={t('staffEvents.delete.message')}
        confirmLabel={t('staffEvents.delete.action')}
        isOpen={openSheet === 'delete'}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
