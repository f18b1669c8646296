import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardController,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/core/useAnnouncement';
import { size, spacing } from '@/tokens';

import { Banner } from './Banner';
import { FieldScrollContext } from './Field';
import { Footer } from './Footer';
import { Screen, screenStyles } from './Screen';

export interface FormLayoutProps {
  header?: ReactNode;
  /** A failure that belongs to no single field; shown above the footer's buttons. */
  errorMessage?: string;
  /** Locks the fields, since text typed during a save would be in no request. */
  isSubmitting: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls the focused field into view and keeps the footer above the keyboard. */
export function FormLayout({
  header,
  errorMessage,
  isSubmitting,
  footer,
  children,
}: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  useAnnouncement(errorMessage);

  async function scrollToField(field: View | null) {
    // While the keyboard hides, the scroll view keeps moving to the field that had the focus.
    await KeyboardController.dismiss();
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: y - spacing.sm }),
    );
  }

  return (
    <Screen hasBottomBar>
      {header}
      <KeyboardAwareScrollView
        ref={scrollView}
        // Leaves room for the field's error or its row of suggestions.
        bottomOffset={footerHeight + size.control + spacing.sm}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={content}
          collapsable={false}
          style={[screenStyles.formContent, isSubmitting && styles.locked]}
        >
          <FieldScrollContext value={scrollToField}>{children}</FieldScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <Footer>
            {!!errorMessage && <Banner tone="red" title={errorMessage} />}
            {footer}
          </Footer>
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
