import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Field, type FieldProps, useControlStyles } from './Field';
import { Icon } from './Icon';
import { type Option, OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  name: string;
  placeholder: string;
  options: Option<Value>[];
}

export function SelectField<Value>({
  name,
  placeholder,
  options,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const styles = useControlStyles();
  const selectedLabel = options.find((option) => option.value === field.value)?.label;
  return (
    <Field {...fieldProps} error={fieldState.error?.message} focusRef={field.ref}>
      <Touchable
        aria-label={`${fieldProps.label}: ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={[styles.control, fieldState.invalid && styles.invalid]}
      >
        <Text color={selectedLabel ? 'text' : 'mutedText'} style={styles.value}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} color="mutedText" />
      </Touchable>
      <OptionSheet
        title={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
