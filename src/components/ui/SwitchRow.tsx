import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/core/theme';
import { opacity } from '@/tokens';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the control, since the switch alone is smaller than a touch target. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            aria-hidden
            style={{ pointerEvents: 'none', opacity: isDisabled ? opacity.disabled : 1 }}
          >
            <Switch
              value={value}
              disabled={isDisabled}
              ios_backgroundColor={colors.inputBorder}
              thumbColor={colors.onAccent}
              trackColor={{ true: colors.primary, false: colors.inputBorder }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
