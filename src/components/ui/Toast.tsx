import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme';
import { hideToast, useToastStore } from '@/core/toast';
import { duration, radius, size, spacing } from '@/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The current toast, if there is one. */
export function Toast({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(duration.normal)}
      style={[styles.toast, style]}
    >
      <Text variant="caption" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center' },
}));
