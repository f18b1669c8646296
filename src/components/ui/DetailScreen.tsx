import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Footer } from './Footer';
import { Screen, screenStyles } from './Screen';
import { TopBar, type TopBarProps } from './TopBar';

interface DetailScreenProps extends TopBarProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen with scrolling content. */
export function DetailScreen({ footer, children, ...topBarProps }: DetailScreenProps) {
  return (
    <Screen hasBottomBar={!!footer}>
      <TopBar {...topBarProps} />
      <ScrollView
        contentContainerStyle={screenStyles.scrollContent}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}
