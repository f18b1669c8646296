import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { useAnnouncement } from '@/core/useAnnouncement';
import { radius, size, spacing } from '@/tokens';

import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

/** Scrolls the surrounding form to a field, which is null once it has unmounted. */
export const FieldScrollContext = createContext<(field: View | null) => void>(() => undefined);

export interface FieldProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends FieldProps {
  error?: string;
  /** Rendered at the right of the label, such as a character counter. */
  accessory?: ReactNode;
  /** The form's `field.ref`, for a control that takes no focus: an error scrolls to it instead. */
  focusRef?: Ref<{ focus(): void }>;
  children: ReactNode;
}

/** The label above a form control, and its hint or error below. */
export function Field(props: FieldFrameProps) {
  const { label, hint, isOptional, error, accessory, focusRef, children } = props;
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const scrollToField = useContext(FieldScrollContext);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToField(frame.current) }));
  useAnnouncement(error);
  return (
    <Box ref={frame} gap="sm">
      <Box isRow gap="sm" justify="space-between">
        <Text variant="label" color="mutedText" style={styles.text}>
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </Text>
        <Box>{accessory}</Box>
      </Box>
      {children}
      {error && (
        <Box role="alert" isRow gap="xs" align="flex-start">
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

const styles = StyleSheet.create({ text: { flex: 1 } });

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
