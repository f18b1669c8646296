import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listStepKindOptions } from '@/components/stepKinds/options';
import { ChipField } from '@/components/ui/ChipField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchField } from '@/components/ui/SwitchField';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import type { CampusEvent } from '@/domains/events/types';
import type { AgendaEntry } from '@/domains/schedule/agenda';
import { type ItemFormValues, switchDefaultTimes } from '@/domains/schedule/form';

import { CompanyField } from './CompanyField';
import { LinkedEventCard } from './LinkedEventCard';
import { TimeFields } from './TimeFields';

const limits = FIELD_LIMITS.ScheduleItemWrite;

interface ItemFieldsProps {
  linkedEvent: CampusEvent | undefined;
  /** The agenda without the edited item, for overlaps and company suggestions. */
  otherEntries: AgendaEntry[];
  isNew: boolean;
}

export function ItemFields({ linkedEvent, otherEntries, isNew }: ItemFieldsProps) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<ItemFormValues>();
  const { field: isDeadline } = useController<ItemFormValues, 'isDeadline'>({ name: 'isDeadline' });

  function changeIsDeadline(value: boolean) {
    if (isNew) {
      const { startsAt, endsAt } = switchDefaultTimes(getValues(), value, Date.now());
      setValue('startsAt', startsAt);
      setValue('endsAt', endsAt);
    }
    isDeadline.onChange(value);
  }

  return (
    <>
      {linkedEvent ? (
        <LinkedEventCard event={linkedEvent} />
      ) : (
        <>
          <SegmentedControl
            options={[
              { value: false, label: t('schedule.editor.plan') },
              { value: true, label: t('schedule.editor.deadline') },
            ]}
            value={isDeadline.value}
            onChange={changeIsDeadline}
          />
          <TextField
            name="title"
            label={t('schedule.editor.title')}
            placeholder={t(`schedule.editor.${isDeadline.value ? 'deadline' : 'plan'}Placeholder`)}
            characterLimit={limits.title.maxLength}
          />
          <TimeFields otherEntries={otherEntries} />
        </>
      )}
      <CompanyField entries={otherEntries} />
      <ChipField name="kind" label={t('schedule.editor.kind')} options={listStepKindOptions(t)} />
      {!linkedEvent && (
        <TextField
          name="place"
          label={t('schedule.editor.place')}
          isOptional
          characterLimit={limits.place.maxLength}
        />
      )}
      <TextField
        name="memo"
        label={t('schedule.editor.memo')}
        isOptional
        multiline
        characterLimit={limits.memo.maxLength}
      />
      <RowGroup>
        <SwitchField name="isDone" title={t('schedule.editor.done')} />
      </RowGroup>
    </>
  );
}
