import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InboxButton } from '@/components/notifications/InboxButton';
import { Avatar } from '@/components/ui/Avatar';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompact } from '@/core/theme';
import { useUser } from '@/domains/session/store';
import { spacing } from '@/tokens';

import { OfflineBanner } from './OfflineBanner';

interface TabScreenProps {
  title: string;
  /** The short line above the title. */
  contextLine: string;
  /** The `dataUpdatedAt` of the tab's query, for the offline banner. */
  updatedAt: number;
  /** The round button between search and the avatar; the inbox by default. */
  action?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, contextLine, updatedAt, action, children }: TabScreenProps) {
  const { t } = useTranslation();
  const user = useUser();
  const isCompact = useIsCompact();
  return (
    <Screen hasBottomBar>
      <Box gap="md" style={styles.header}>
        <Box isRow gap={isCompact ? 'xxs' : 'sm'}>
          <Box isFlexible>
            <Text variant="caption" color="mutedText" numberOfLines={1}>
              {contextLine}
            </Text>
            <Text
              role="heading"
              variant={isCompact ? 'compactTitle' : 'display'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Text>
          </Box>
          <IconButton
            icon={Search}
            label={t('common.search')}
            onPress={() => router.push('/search')}
          />
          {action ?? <InboxButton />}
          <Touchable aria-label={t('common.settings')} onPress={() => router.push('/settings')}>
            <Avatar name={user.displayName ?? user.email} />
          </Touchable>
        </Box>
        <OfflineBanner updatedAt={updatedAt} />
      </Box>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
