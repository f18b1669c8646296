import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageSpinner } from '@/components/ui/NextPageSpinner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { useNow } from '@/core/clock';
import { formatDate } from '@/core/dates';
import { groupIntoSections } from '@/core/sections';
import { withoutRefusedData } from '@/core/sync/queryState';
import { getFirstDay } from '@/domains/events/format';
import { type EventGroup, useConsoleEvents } from '@/domains/staffEvents/queries';

import { ConsoleEventRow } from './ConsoleEventRow';

const EMPTY_ICONS = { upcoming: CalendarPlus, drafts: FilePen, past: CalendarClock };

export function ConsoleEventList({ group }: { group: EventGroup }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useConsoleEvents(group);
  const events = withoutRefusedData(query).data;
  const sections = groupIntoSections(events ?? [], (event) =>
    group === 'drafts'
      ? t('staffEvents.list.recentlyEdited')
      : formatDate(getFirstDay(event), 'month'),
  );

  return (
    <SectionList
      data={sections}
      getRowKey={(event) => event.id}
      renderHeader={({ key }) => <SectionLabel title={key} />}
      renderRow={(event) => <ConsoleEventRow event={event} now={now} />}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      ListFooterComponent={<NextPageSpinner isVisible={query.isFetchingNextPage} />}
      ListEmptyComponent={
        events ? (
          <EmptyState
            icon={EMPTY_ICONS[group]}
            title={t(`staffEvents.list.empty.${group}.title`)}
            message={t(`staffEvents.list.empty.${group}.message`)}
            action={{
              label: t('common.create.event'),
              onPress: () => router.push('/console/events/new'),
            }}
          />
        ) : (
          <QueryFallback query={query} shape="list" />
        )
      }
    />
  );
}
