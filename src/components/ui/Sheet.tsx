import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { registerModal } from '@/core/toast';
import { duration, size, spacing } from '@/tokens';

import { SheetPanel } from './SheetPanel';
import { Toast } from './Toast';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  // A modal would otherwise cover the screen that a notification or a link opens above its own.
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <SheetModal {...props} /> : null;
}

function SheetModal({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // A field that kept the focus would raise the keyboard again when the sheet closes.
    Keyboard.dismiss();
    return registerModal();
  }, []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={[styles.dismissArea, { minHeight: insets.top + size.touchTarget }]}
          />
          <Toast style={styles.toast} />
          <Animated.View entering={FadeInDown.duration(duration.normal)} style={styles.sheet}>
            <SheetPanel title={title} onClose={onClose}>
              {children}
            </SheetPanel>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  toast: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  sheet: { flexShrink: 1 },
}));
