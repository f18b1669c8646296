import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { moveEnd } from '@/core/dates';
import { type AgendaEntry, parseTimeRange } from '@/domains/schedule/agenda';
import type { ItemFormValues } from '@/domains/schedule/form';
import { findEntriesOverlapping } from '@/domains/schedule/overlaps';

import { OverlapBanner } from './OverlapBanner';

/** The due time of a deadline, or the start and end of a plan with what it overlaps. */
export function TimeFields({ otherEntries }: { otherEntries: AgendaEntry[] }) {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<ItemFormValues>();
  const [isDeadline, isDone, startsAt, endsAt] = useWatch({
    control,
    name: ['isDeadline', 'isDone', 'startsAt', 'endsAt'],
  });

  function moveEndWithStart(nextStartsAt: string, previousStartsAt: string) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('endsAt', moveEnd(endsAt, previousStartsAt, nextStartsAt), options);
  }

  return (
    <>
      <DateTimeField
        name="startsAt"
        label={t(isDeadline ? 'schedule.editor.due' : 'schedule.editor.start')}
        onChanged={moveEndWithStart}
      />
      {!isDeadline && (
        <DateTimeField
          name="endsAt"
          label={t('schedule.editor.end')}
          onChanged={() => void trigger('endsAt')}
        />
      )}
      {!isDeadline && !isDone && (
        <OverlapBanner
          entries={findEntriesOverlapping(otherEntries, parseTimeRange({ startsAt, endsAt }))}
        />
      )}
    </>
  );
}
