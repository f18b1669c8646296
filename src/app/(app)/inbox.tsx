import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { InboxRow } from '@/components/notifications/InboxRow';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { TopBar } from '@/components/ui/TopBar';
import { getErrorMessage } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { formatDate } from '@/core/dates';
import { groupIntoSections } from '@/core/sections';
import { showToast } from '@/core/toast';
import { markAsRead, useInbox, useUnreadIds } from '@/domains/notifications/inbox';

export default function InboxScreen() {
  const { t } = useTranslation();
  const query = useInbox();
  const isOffline = useIsOffline();
  const unreadIds = useUnreadIds();
  const markAll = useMutation({
    mutationFn: () => markAsRead(unreadIds),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <Screen>
      <TopBar
        title={t('notifications.inbox')}
        actions={
          unreadIds.length > 0 && (
            <IconButton
              icon={CheckCheck}
              isDisabled={isOffline}
              label={t('notifications.markAllRead')}
              onPress={markAll.mutate}
            />
          )
        }
      />
      <SectionList
        data={groupIntoSections(query.data ?? [], (entry) =>
          formatDate(entry.createdAt, 'dateWithWeekday'),
        )}
        getRowKey={(entry) => entry.id}
        renderHeader={({ key }) => <SectionLabel title={key} />}
        renderRow={(entry) => <InboxRow entry={entry} />}
        ListHeaderComponent={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={Bell}
              title={t('notifications.empty.title')}
              message={t('notifications.empty.message')}
            />
          ) : (
            <QueryFallback query={query} shape="list" />
          )
        }
      />
    </Screen>
  );
}
