import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { NextPageSpinner } from '@/components/ui/NextPageSpinner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { UnreadDot } from '@/components/ui/UnreadDot';
import { formatDate } from '@/core/dates';
import type { PagedList } from '@/core/sync/usePagedList';
import { joinDetails } from '@/core/text';
import { getMessageDate, groupMessagesByMonth } from '@/domains/advice/dates';
import type { AdvisorMessage } from '@/domains/advice/types';

import { TOPIC_STYLES } from './topicStyles';

interface MessageListProps {
  query: PagedList<AdvisorMessage>;
  /** The messages to list by month; `header` may show the others of `query`. */
  messages: AdvisorMessage[];
  /** A reader's row has an unread mark; an editor's row has the author and a chevron. */
  audience: 'reader' | 'editor';
  header: ReactElement;
  emptyState: ReactElement;
  onOpen(message: AdvisorMessage): void;
}

export function MessageList(props: MessageListProps) {
  const { query, messages, audience, header, emptyState, onOpen } = props;
  const { t } = useTranslation();

  function renderRow(message: AdvisorMessage) {
    return (
      <ListRow
        leading={<IconTile {...TOPIC_STYLES[message.topic]} />}
        title={message.title}
        subtitle={joinDetails(
          t(`advice.topics.${message.topic}`),
          formatDate(getMessageDate(message), 'monthAndDay'),
          audience === 'editor' && message.authorName,
        )}
        trailing={audience === 'reader' ? !message.isRead && <UnreadDot /> : undefined}
        onPress={() => onOpen(message)}
      />
    );
  }

  function renderPlaceholder() {
    if (!query.data) return <QueryFallback query={query} shape="list" />;
    return query.data.length === 0 ? emptyState : null;
  }

  return (
    <SectionList
      data={groupMessagesByMonth(messages)}
      getRowKey={(message) => message.id}
      renderHeader={({ key }) => <SectionLabel title={key} />}
      renderRow={renderRow}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageSpinner isVisible={query.isFetchingNextPage} />}
    />
  );
}
