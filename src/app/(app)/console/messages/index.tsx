import { router, useLocalSearchParams } from 'expo-router';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { MessageList } from '@/components/advice/MessageList';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TopBar } from '@/components/ui/TopBar';
import { useMessageList } from '@/domains/advice/queries';

const GROUPS = ['published', 'drafts'] as const;

function openNewMessage() {
  router.push('/console/messages/new');
}

export default function ConsoleMessagesScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ group?: string }>();
  const group = params.group === 'drafts' ? 'drafts' : 'published';
  const query = useMessageList(group === 'drafts' ? 'draft' : 'published');

  return (
    <Screen>
      <TopBar
        title={t('advice.console.title')}
        actions={
          <IconButton icon={Plus} label={t('common.create.message')} onPress={openNewMessage} />
        }
      />
      <MessageList
        query={query}
        messages={query.data ?? []}
        audience="editor"
        header={
          <Box gap="md">
            <OfflineBanner updatedAt={query.dataUpdatedAt} />
            <SegmentedControl
              options={GROUPS.map((value) => ({
                value,
                label: t(`advice.console.${value}.label`),
              }))}
              value={group}
              onChange={(value) => router.setParams({ group: value })}
            />
          </Box>
        }
        emptyState={
          <EmptyState
            icon={MessageSquarePlus}
            title={t(`advice.console.${group}.emptyTitle`)}
            message={t(`advice.console.${group}.emptyMessage`)}
            action={{ label: t('advice.console.write'), onPress: openNewMessage }}
          />
        }
        onOpen={(message) => router.push(`/console/messages/${message.id}`)}
      />
    </Screen>
  );
}
