import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LatestMessageCard } from '@/components/advice/LatestMessageCard';
import { MessageList } from '@/components/advice/MessageList';
import { TopicFilter } from '@/components/advice/TopicFilter';
import { EmptyList } from '@/components/shell/EmptyList';
import { TabScreen } from '@/components/shell/TabScreen';
import { Box } from '@/components/ui/Box';
import { usePublishedMessages } from '@/domains/advice/queries';
import { useMessagesWithReceipts } from '@/domains/advice/readReceipts';
import type { Topic } from '@/domains/advice/types';

export default function AdviceScreen() {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<Topic | null>(null);
  const query = usePublishedMessages(topic);
  const [latestMessage, ...backIssues] = useMessagesWithReceipts(query.data ?? []);

  return (
    <TabScreen
      title={t('common.tabs.advice')}
      contextLine={t('advice.contextLine')}
      updatedAt={query.dataUpdatedAt}
    >
      <MessageList
        query={query}
        messages={backIssues}
        audience="reader"
        header={
          <Box gap="md">
            <TopicFilter topic={topic} onChange={setTopic} />
            {latestMessage && <LatestMessageCard message={latestMessage} />}
          </Box>
        }
        emptyState={
          <EmptyList
            section="advice"
            isFiltered={topic !== null}
            onClearFilter={() => setTopic(null)}
          />
        }
        onOpen={(message) => router.push(`/advice/${message.id}`)}
      />
    </TabScreen>
  );
}
