import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/core/dependencies';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimePromptProps {
  mode: 'date' | 'time';
  label: string;
  initialValue: Date;
  onConfirm(value: Date): void;
  onClose(): void;
}

/** Shows the platform's picker for as long as it is mounted. */
export function DateTimePrompt({
  mode,
  label,
  initialValue,
  onConfirm,
  onClose,
}: DateTimePromptProps) {
  const { t } = useTranslation();
  const { presentation, Picker } = useDevice().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, label, value, onDismiss: onClose };

  function confirmValue(confirmedValue: Date) {
    onClose();
    onConfirm(confirmedValue);
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet title={label} isOpen onClose={onClose}>
      <Picker {...pickerProps} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </Sheet>
  );
}
