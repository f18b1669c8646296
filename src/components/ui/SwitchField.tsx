import { useController } from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

interface SwitchFieldProps {
  name: string;
  title: string;
  subtitle?: string;
  /** Shows the switch off and disabled, and keeps the field's value. */
  isUnavailable?: boolean;
  onChanged?(): void;
}

/** A `SwitchRow` bound to a field of the surrounding `FormProvider`. */
export function SwitchField({ name, isUnavailable, onChanged, ...rowProps }: SwitchFieldProps) {
  const { field } = useController({ name });

  function changeValue(value: boolean) {
    field.onChange(value);
    onChanged?.();
  }

  return (
    <SwitchRow
      {...rowProps}
      value={field.value && !isUnavailable}
      isDisabled={isUnavailable}
      onChange={changeValue}
    />
  );
}
