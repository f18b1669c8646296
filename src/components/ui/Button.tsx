import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '@/core/theme';
import { type Colors, radius, size, spacing } from '@/tokens';

import { Icon } from './Icon';
import { resolveTextColor, Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'link' | 'dangerLink';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Palette {
  backgroundColor?: string;
  color: TextColor;
}

function getPalette(colors: Colors, variant: ButtonVariant, isDisabled?: boolean): Palette {
  const palettes: Record<ButtonVariant, Palette> = {
    primary: { backgroundColor: colors.primary, color: 'onAccent' },
    secondary: { backgroundColor: colors.separator, color: 'text' },
    tinted: { backgroundColor: colors.tones.blue.tint, color: 'blue' },
    danger: { backgroundColor: colors.danger, color: 'onAccent' },
    link: { color: 'blue' },
    dangerLink: { color: 'red' },
  };
  const palette = palettes[variant];
  if (!isDisabled) return palette;
  return { backgroundColor: palette.backgroundColor && colors.separator, color: 'mutedText' };
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isIconOnly,
    isDisabled,
    isLoading,
    style,
  } = props;
  const colors = useColors();
  const { backgroundColor, color } = getPalette(colors, variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, !!backgroundColor && styles.filled, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator color={resolveTextColor(colors, color)} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      {!isIconOnly && (
        <Text variant="bodyStrong" color={color} isCentered style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  filled: {
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
