import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { goBack } from '@/core/navigation';
import { spacing } from '@/tokens';

import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopBarProps {
  title?: string;
  leadingButton?: 'back' | 'close';
  /** Round buttons at the right. */
  actions?: ReactNode;
}

export function TopBar({ title, leadingButton = 'back', actions }: TopBarProps) {
  const { t } = useTranslation();
  return (
    <Box isRow gap="sm" style={styles.bar}>
      <IconButton
        icon={leadingButton === 'back' ? ChevronLeft : X}
        label={t(`common.${leadingButton}`)}
        onPress={goBack}
      />
      <Box isFlexible style={styles.title}>
        {!!title && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </Box>
      {actions}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  title: { paddingLeft: spacing.xs },
});
