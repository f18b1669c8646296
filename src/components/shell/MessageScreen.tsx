import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, screenStyles } from '@/components/ui/Screen';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  /** Further actions, rendered under the main one. */
  children?: ReactNode;
}

/** A whole screen with one message, such as an unknown route. */
export function MessageScreen({ children, ...stateProps }: MessageScreenProps) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={[screenStyles.gutter, styles.content]}>
        <EmptyState {...stateProps} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
