import { zodResolver } from '@hookform/resolvers/zod';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EventSummaryRow } from '@/components/events/EventSummaryRow';
import { IdentityFields } from '@/components/profile/IdentityFields';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { useNow } from '@/core/clock';
import { useIsOffline } from '@/core/connectivity';
import { useDevice } from '@/core/dependencies';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { getAvailability } from '@/domains/events/availability';
import type { CampusEvent } from '@/domains/events/types';
import { requestPermissionOnce } from '@/domains/notifications/permission';
import { getIdentityValues } from '@/domains/profile/form';
import { updateProfile } from '@/domains/profile/queries';
import { reservationFormSchema, type ReservationValues } from '@/domains/reservations/form';
import { reserveEvent } from '@/domains/reservations/queries';
import { useUser } from '@/domains/session/store';

const REFUSAL_KEYS = {
  cancelled: 'events.errors.event_cancelled',
  notReservable: 'reservations.errors.event_not_reservable',
  closed: 'reservations.errors.reservation_closed',
  full: null,
  open: null,
} as const;

export function ReservationForm({ event }: { event: CampusEvent }) {
  const { t } = useTranslation();
  const device = useDevice();
  const user = useUser();
  const isOffline = useIsOffline();
  const availability = getAvailability(event, useNow());
  const refusalKey = REFUSAL_KEYS[availability];
  const form = useForm({
    resolver: zodResolver(reservationFormSchema),
    defaultValues: { ...getIdentityValues(user), contactPhone: '', note: '' },
  });
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmission(form);

  async function saveReservation({ contactPhone, note, ...identity }: ReservationValues) {
    await updateProfile(device, identity);
    await reserveEvent(event.id, { contactPhone, note });
    device.haptics.playResult('success');
    void requestPermissionOnce(device.notifications);
  }

  return (
    <FormScreen
      title={t('reservations.formTitle')}
      hasUnsavedChanges={hasUnsavedChanges}
      isSubmitting={isSubmitting}
      errorMessage={refusalKey ? t(refusalKey) : errorMessage}
      footer={
        <Button
          label={t('reservations.confirm')}
          isDisabled={isOffline || refusalKey !== null}
          isLoading={isSubmitting}
          onPress={() => submit(saveReservation)}
        />
      }
    >
      <OfflineBanner message={t('reservations.needsConnection')} />
      <RowGroup>
        <EventSummaryRow event={event} />
      </RowGroup>
      {availability === 'full' && (
        <Banner
          icon={Hourglass}
          title={t('reservations.fullWarning')}
          message={t('reservations.fullWarningMessage')}
        />
      )}
      <FormProvider {...form}>
        <IdentityFields role={user.role} nameHint={t('reservations.profileHint')} />
        <TextField
          name="contactPhone"
          label={t('reservations.contactPhone')}
          isOptional
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          name="note"
          label={t('reservations.note')}
          isOptional
          multiline
          characterLimit={FIELD_LIMITS.ReservationCreate.note.maxLength}
        />
      </FormProvider>
    </FormScreen>
  );
}
