import Calendar from 'lucide-react-native/icons/calendar';
import moment from 'moment';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimePrompt } from '@/components/ui/DateTimePrompt';
import { Field, useControlStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate, ISO_DATE_FORMAT } from '@/core/dates';
import type { ReportFormValues } from '@/domains/reports/form';
import { findPreviousDate } from '@/domains/reports/steps';

interface StepDateFieldProps {
  index: number;
  onChanged(): void;
}

/** A calendar date that may be empty. The picker starts from the previous step's date. */
export function StepDateField({ index, onChanged }: StepDateFieldProps) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ReportFormValues>();
  const { field, fieldState } = useController({ control, name: `steps.${index}.date` });
  const [initialDate, setInitialDate] = useState<Date | null>(null);
  const styles = useControlStyles();
  const label = t('reports.writer.date');
  const text = field.value
    ? formatDate(field.value, 'dateWithWeekday')
    : t('reports.writer.datePlaceholder');

  function openPicker() {
    const date = field.value ?? findPreviousDate(getValues('steps'), index);
    setInitialDate(date ? moment(date).toDate() : new Date());
  }

  function changeDate(date: Date) {
    field.onChange(moment(date).format(ISO_DATE_FORMAT));
    onChanged();
  }

  return (
    <Field label={label} error={fieldState.error?.message} focusRef={field.ref}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        style={[styles.control, fieldState.invalid && styles.invalid]}
      >
        <Icon icon={Calendar} color="mutedText" />
        <Text color={field.value ? 'text' : 'mutedText'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
      {initialDate && (
        <DateTimePrompt
          mode="date"
          label={label}
          initialValue={initialDate}
          onConfirm={changeDate}
          onClose={() => setInitialDate(null)}
        />
      )}
    </Field>
  );
}
