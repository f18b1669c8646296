import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/core/useAnnouncement';
import { size, spacing } from '@/tokens';

import { Banner } from './Banner';
import { Footer } from './Footer';
import { Screen, screenStyles } from './Screen';

export interface FormLayoutProps {
  header?: ReactNode;
  /** A failure that belongs to no single field; shown above the footer's buttons. */
  errorMessage?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls the focused field into view and keeps the footer above the keyboard. */
export function FormLayout({ header, errorMessage, footer, children }: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useAnnouncement(errorMessage);
  return (
    <Screen hasBottomBar>
      {header}
      <KeyboardAwareScrollView
        // Leaves room for the field's error or its row of suggestions.
        bottomOffset={footerHeight + size.control + spacing.sm}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.formContent}
      >
        {children}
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
