import type { LucideIcon } from 'lucide-react-native';

import { createThemedStyles } from '@/core/theme';
import { radius, size, spacing } from '@/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip(props: ChipProps) {
  const { label, isSelected = false, onPress, role = 'checkbox', icon, trailingIcon } = props;
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={size.smallIcon} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={size.smallIcon} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
