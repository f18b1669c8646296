import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '@/core/dependencies';
import { joinDetails } from '@/core/text';
import { hideToast, useToastStore } from '@/core/toast';
import { spacing } from '@/tokens';

import { Toast } from './Toast';

const VISIBLE_MS = 5_000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 96;

/** Announces and times each toast, and shows it above the screens and the keyboard. */
export function ToastHost() {
  const { screenReader } = useDevice();
  const insets = useSafeAreaInsets();
  const { toast, modalCount } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    screenReader.announceMessage(joinDetails(toast.message, toast.action?.label));
    const pendingTimer = screenReader
      .getTimeoutMs(VISIBLE_MS)
      .then((timeoutMs) => setTimeout(hideToast, timeoutMs));
    return () => void pendingTimer.then(clearTimeout);
  }, [screenReader, toast]);

  if (!toast || modalCount > 0) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Toast />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
