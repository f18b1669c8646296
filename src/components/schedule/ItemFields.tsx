import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/ui/ChipField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { STEP_KIND_STYLES, STEP_KINDS } from '@/components/ui/stepKindStyles';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import type { CampusEvent } from '@/domains/events/types';
import type { AgendaEntry } from '@/domains/schedule/agenda';
import type { ItemFormValues } from '@/domains/schedule/form';

import { CompanyField } from './CompanyField';
import { LinkedEventCard } from './LinkedEventCard';
import { TimeFields } from './TimeFields';

const limits = FIELD_LIMITS.ScheduleItemWrite;

interface ItemFieldsProps {
  linkedEvent: CampusEvent | undefined;
  /** The agenda without the edited item, for overlaps and company suggestions. */
  otherEntries: AgendaEntry[];
}

export function ItemFields({ linkedEvent, otherEntries }: ItemFieldsProps) {
  const { t } = useTranslation();
  const { field: isDeadline } = useController<ItemFormValues, 'isDeadline'>({ name: 'isDeadline' });
  const { field: isDone } = useController<ItemFormValues, 'isDone'>({ name: 'isDone' });
  const kindOptions = STEP_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.stepKinds.${kind}`),
    icon: STEP_KIND_STYLES[kind].icon,
  }));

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
            onChange={isDeadline.onChange}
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
      <ChipField name="kind" label={t('schedule.editor.kind')} options={kindOptions} />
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
        <SwitchRow
          title={t('schedule.editor.done')}
          value={isDone.value}
          onChange={isDone.onChange}
        />
      </RowGroup>
    </>
  );
}
