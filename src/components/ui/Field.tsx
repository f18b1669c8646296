import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { useAnnouncement } from '@/core/useAnnouncement';
import { radius, size, spacing } from '@/tokens';

import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends FieldProps {
  error: string | undefined;
  /** Rendered at the right of the label, such as a character counter. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The label above a form control, and its hint or error below. */
export function Field({ label, hint, isOptional, error, accessory, children }: FieldFrameProps) {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <Box gap="sm">
      <Box isRow gap="sm" justify="space-between">
        <Text variant="label" color="mutedText" style={styles.text}>
          {isOptional ? `${label} · ${t('common.optional')}` : label}
        </Text>
        <Box>{accessory}</Box>
      </Box>
      {children}
      {error && (
        <Box role="alert" isRow gap="xs">
          <Icon icon={CircleAlert} color="red" size={size.smallIcon} />
          <Text variant="caption" color="red" style={styles.text}>
            {error}
          </Text>
        </Box>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

/** The outlined box shared by text inputs and pickers. */
export const useControlStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.tones.red.text, boxShadow: `0 0 0 1px ${colors.tones.red.text}` },
  value: { flex: 1 },
}));
