import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/tokens';

import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.option}
            >
              {option.icon && <Icon icon={option.icon} color={isSelected ? 'blue' : 'mutedText'} />}
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'blue' : 'text'}
                style={styles.label}
              >
                {option.label}
              </Text>
              {isSelected && <Icon icon={Check} color="blue" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.control },
  label: { flex: 1 },
});
