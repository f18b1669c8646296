import { useController } from 'react-hook-form';

import { Box } from './Box';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './OptionSheet';

interface ChipFieldProps<Value> extends FieldProps {
  name: string;
  options: Option<Value>[];
}

/** Chooses one of a few options. `SelectField` is for longer lists. */
export function ChipField<Value>({ name, options, ...fieldProps }: ChipFieldProps<Value>) {
  const { field, fieldState } = useController({ name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message} focusRef={field.ref}>
      <Box role="radiogroup" aria-label={fieldProps.label} isRow isWrapping gap="sm">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Box>
    </Field>
  );
}
