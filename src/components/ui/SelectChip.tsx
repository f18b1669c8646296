import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionSheet';

interface SelectChipProps<Value> {
  title: string;
  /** The label of the option that clears the filter. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A filter chip that opens a sheet of options. */
export function SelectChip<Value>({ allLabel, options, ...sheetProps }: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? allLabel}
        isSelected={selectedOption !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        {...sheetProps}
        options={[{ value: null, label: allLabel }, ...options]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
