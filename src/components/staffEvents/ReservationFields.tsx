import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchField } from '@/components/ui/SwitchField';
import { TextField } from '@/components/ui/TextField';
import { useNow } from '@/core/clock';
import { formatDate } from '@/core/dates';
import { useCampusConfig } from '@/domains/campus/queries';
import {
  acceptsAppReservations,
  type EventValues,
  getRequestRange,
} from '@/domains/staffEvents/formValues';
import { getDefaultDeadline, isReservableHost } from '@/domains/staffEvents/rules';

export function ReservationFields({ occupiedCount }: { occupiedCount: number }) {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useCampusConfig()?.timeZone;
  const { control, setValue, trigger } = useFormContext<EventValues>();
  const values = useWatch({ control, compute: (formValues: EventValues) => formValues });
  const isHostAllowed = isReservableHost(values.hostBody);
  const isReservable = acceptsAppReservations(values);
  const defaultDeadline = getDefaultDeadline(getRequestRange(values, timeZone).startsAt);
  const deadline = values.hasCustomDeadline ? values.reserveDeadline : defaultDeadline;

  function validateDeadline() {
    void trigger('reserveDeadline');
  }

  function resetDeadline() {
    setValue('reserveDeadline', defaultDeadline);
    validateDeadline();
  }

  return (
    <>
      <RowGroup>
        <SwitchField
          name="reservable"
          title={t('staffEvents.fields.reservable')}
          subtitle={t(
            isHostAllowed
              ? 'staffEvents.form.reservableHint'
              : 'staffEvents.errors.host_not_reservable',
          )}
          isUnavailable={!isHostAllowed}
          onChanged={validateDeadline}
        />
        {isReservable && (
          <SwitchField
            name="hasCustomDeadline"
            title={t('staffEvents.form.customDeadline')}
            subtitle={t('staffEvents.form.defaultDeadline', {
              time: formatDate(defaultDeadline, 'dayAndTime'),
            })}
            onChanged={resetDeadline}
          />
        )}
      </RowGroup>
      {isReservable && values.hasCustomDeadline && (
        <DateTimeField
          name="reserveDeadline"
          label={t('staffEvents.fields.reserveDeadline')}
          onChanged={validateDeadline}
        />
      )}
      {isReservable && Date.parse(deadline) <= now && (
        <Banner title={t('staffEvents.deadlinePassed')} />
      )}
      <TextField
        name="capacity"
        label={t('staffEvents.fields.capacity')}
        hint={
          occupiedCount > 0
            ? t('staffEvents.form.occupiedHint', { count: occupiedCount })
            : t('staffEvents.form.capacityHint')
        }
        isOptional
        inputMode="numeric"
      />
    </>
  );
}
