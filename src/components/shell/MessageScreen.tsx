import type { ComponentProps } from 'react';

import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, screenStyles } from '@/components/ui/Screen';

/** A whole screen that states one thing, such as an unknown route. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <Box isFlexible justify="center" style={screenStyles.gutter}>
        <EmptyState {...props} />
      </Box>
    </Screen>
  );
}
