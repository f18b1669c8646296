import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import {
  TextInput as NativeInput,
  type TextInputProps as NativeInputProps,
  View,
} from 'react-native';

import { createThemedStyles, useColors } from '@/core/theme';
import { size, spacing, typography } from '@/tokens';

import { useControlStyles } from './Field';
import { Icon } from './Icon';

export interface TextInputProps extends NativeInputProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<NativeInput>;
}

export function TextInput(props: TextInputProps) {
  const { icon, trailing, isInvalid, style, onFocus, onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        controlStyles.control,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} color="mutedText" />}
      <NativeInput
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.mutedText}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    fontWeight: typography.caption.fontWeight,
    // The surrounding box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.control * 2, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
