import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { hideToast, useToastStore } from '@/core/toast';
import { duration, radius, size, spacing } from '@/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 5_000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 96;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(duration.normal)}
        style={styles.toast}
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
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
