import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchField } from '@/components/ui/SwitchField';
import { moveEnd } from '@/core/dates';
import type { EventValues } from '@/domains/staffEvents/formValues';

export function TimeFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue, trigger } = useFormContext<EventValues>();
  const isAllDay = useWatch({ control, name: 'allDay' });

  function validateTimes() {
    void trigger(['endsAt', 'reserveDeadline']);
  }

  function moveEndWithStart(startsAt: string, previousStartsAt: string) {
    const endsAt = moveEnd(getValues('endsAt'), previousStartsAt, startsAt);
    setValue('endsAt', endsAt, { shouldDirty: true });
    validateTimes();
  }

  return (
    <>
      <RowGroup>
        <SwitchField name="allDay" title={t('events.allDay')} onChanged={validateTimes} />
      </RowGroup>
      <DateTimeField
        name="startsAt"
        label={t(`staffEvents.form.${isAllDay ? 'firstDay' : 'startsAt'}`)}
        isDateOnly={isAllDay}
        onChanged={moveEndWithStart}
      />
      <DateTimeField
        name="endsAt"
        label={t(`staffEvents.form.${isAllDay ? 'lastDay' : 'endsAt'}`)}
        isDateOnly={isAllDay}
        onChanged={validateTimes}
      />
    </>
  );
}
