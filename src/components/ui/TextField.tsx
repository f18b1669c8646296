import { useController } from 'react-hook-form';

import { countCharacters, normalizeText } from '@/core/text';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  /** The field's path in the surrounding `FormProvider`. */
  name: string;
  /** Shows a counter. Longer text is kept and reported, never cut. */
  characterLimit?: number;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const count = countCharacters(normalizeText(text));
  return (
    <Text variant="badge" color={count > limit ? 'red' : 'mutedText'}>
      {count} / {limit}
    </Text>
  );
}

export function TextField(props: TextFieldProps) {
  const { name, label, hint, isOptional, characterLimit, ...inputProps } = props;
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
      accessory={!!characterLimit && <CharacterCounter text={value} limit={characterLimit} />}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
