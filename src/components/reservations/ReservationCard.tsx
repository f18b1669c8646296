import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { cancelReservation } from '@/domains/reservations/queries';
import { canCancel, type ReservedEvent } from '@/domains/reservations/rules';

import { STATUS_STYLES } from './statusStyles';
import { getWaitlistMessage } from './waitlistMessage';

/** The user's reservation on Event detail, with its cancellation. */
export function ReservationCard({ event, reservation, now }: ReservedEvent & { now: number }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { position } = reservation;
  const isWaitlisted = position !== null;

  async function confirmCancellation() {
    await cancelReservation(event.id);
    showToast(t('reservations.cancel.done'));
  }

  return (
    <>
      <RowGroup>
        {isWaitlisted ? (
          <ListRow
            leading={<IconTile {...STATUS_STYLES.waitlisted} />}
            title={t('reservations.position', { position })}
            subtitle={getWaitlistMessage(event, now)}
          />
        ) : (
          <ListRow
            leading={<IconTile {...STATUS_STYLES[reservation.status]} />}
            title={t(`reservations.statuses.${reservation.status}`)}
            subtitle={
              reservation.status === 'confirmed' ? t('reservations.confirmedMessage') : null
            }
          />
        )}
        {canCancel(reservation, event, now) && (
          <Button
            variant="dangerLink"
            label={t('reservations.cancel.action')}
            isDisabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        title={t('reservations.cancel.title')}
        message={t(
          `reservations.cancel.${isWaitlisted ? 'waitlistedMessage' : 'confirmedMessage'}`,
        )}
        confirmLabel={t('reservations.cancel.action')}
        cancelLabel={t('reservations.cancel.keep')}
        isOpen={isConfirming}
        onConfirm={confirmCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
