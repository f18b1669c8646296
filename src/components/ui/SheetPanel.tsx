import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { duration, radius, spacing } from '@/tokens';

import { Text } from './Text';

// A shorter drag returns the panel to its position.
const DISMISS_DISTANCE = 64;

interface SheetPanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** The card of a `Sheet`. Dragging its header down closes it. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const paddingBottom = spacing.lg + (isKeyboardVisible ? 0 : insets.bottom);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      else offset.set(withTiming(0, { duration: duration.fast }));
    });

  // The keyboard shortens the sheet, and only buttons follow a sheet's field.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, offsetStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </View>
      </GestureDetector>
      <ScrollView
        ref={scrollView}

        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.separator,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
