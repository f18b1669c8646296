import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/core/dates';
import { useIsCompact } from '@/core/theme';

import { Box } from './Box';
import { DateTimePrompt } from './DateTimePrompt';
import { Field, type FieldProps, useControlStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends FieldProps {
  /** The path of a field that holds an ISO 8601 instant. */
  name: string;
  isDateOnly?: boolean;
  /** Called after the field has changed, e.g. to move an end with its start. */
  onChanged?(value: string, previousValue: string): void;
}

export function DateTimeField({ name, isDateOnly, onChanged, ...fieldProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const isCompact = useIsCompact();
  const styles = useControlStyles();
  const controlStyle = [styles.control, fieldState.invalid && styles.invalid];
  const labels = {
    date: t('common.dateOf', { label: fieldProps.label }),
    time: t('common.timeOf', { label: fieldProps.label }),
  };
  const dateText = formatDate(field.value, 'dateWithWeekday');
  const timeText = formatDate(field.value, 'time');

  function changeValue(date: Date) {
    const previousValue = field.value;
    field.onChange(date.toISOString());
    onChanged?.(date.toISOString(), previousValue);
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message} focusRef={field.ref}>
      <Box isRow gap="sm" align="stretch">
        <Touchable
          aria-label={`${labels.date}, ${dateText}`}
          onPress={() => setOpenMode('date')}
          style={[controlStyle, styles.value]}
        >
          {!isCompact && <Icon icon={Calendar} color="mutedText" />}
          <Text style={styles.value}>{dateText}</Text>
        </Touchable>
        {!isDateOnly && (
          <Touchable
            aria-label={`${labels.time}, ${timeText}`}
            onPress={() => setOpenMode('time')}
            style={controlStyle}
          >
            <Text variant="mono">{timeText}</Text>
          </Touchable>
        )}
      </Box>
      {openMode && (
        <DateTimePrompt
          mode={openMode}
          label={labels[openMode]}
          initialValue={new Date(field.value)}
          onConfirm={changeValue}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}
