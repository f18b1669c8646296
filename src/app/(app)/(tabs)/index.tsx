import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewsCard } from '@/components/articles/NewsCard';
import { EventFilters } from '@/components/events/EventFilters';
import { EventRow } from '@/components/events/EventRow';
import { WeekLabel } from '@/components/events/WeekLabel';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { UpNextCard } from '@/components/reservations/UpNextCard';
import { EmptyList } from '@/components/shell/EmptyList';
import { TabScreen } from '@/components/shell/TabScreen';
import { Box } from '@/components/ui/Box';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionList } from '@/components/ui/SectionList';
import { useNow } from '@/core/clock';
import { formatDate } from '@/core/dates';
import {
  EMPTY_FILTER,
  filterEvents,
  groupEventsByWeek,
  isFilterActive,
} from '@/domains/events/list';
import { useEvents } from '@/domains/events/queries';
import { useFavoriteIds } from '@/domains/favorites/queries';
import { useReservations } from '@/domains/reservations/queries';
import { findNextReservedEvent } from '@/domains/reservations/rules';

export default function EventsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useEvents();
  const events = query.data;
  const favoriteIds = useFavoriteIds();
  const reservations = useReservations();
  const sections = useMemo(
    () => groupEventsByWeek(filterEvents(events ?? [], filter, favoriteIds, now), now),
    [events, filter, favoriteIds, now],
  );
  const nextReservedEvent = events && findNextReservedEvent(events, reservations, now);

  return (
    <TabScreen
      title={t('common.tabs.events')}
      contextLine={formatDate(now, 'longDay')}
      updatedAt={query.dataUpdatedAt}
    >
      <SectionList
        data={sections}
        getRowKey={(event) => event.id}
        renderHeader={({ key, rowCount }) => (
          <WeekLabel weekStart={key} eventCount={rowCount} now={now} />
        )}
        renderRow={(event) => (
          <EventRow
            event={event}
            reservation={reservations.get(event.id)}
            isFavorite={favoriteIds.has(event.id)}
            now={now}
          />
        )}
        ListHeaderComponent={
          <Box gap="md">
            {favoriteIds.size > 0 && <PermissionBanner />}
            {nextReservedEvent && <UpNextCard {...nextReservedEvent} now={now} />}
            <NewsCard />
            <EventFilters filter={filter} onChange={setFilter} />
          </Box>
        }
        ListEmptyComponent={
          events ? (
            <EmptyList
              section="events"
              isFiltered={isFilterActive(filter)}
              onClearFilter={() => setFilter(EMPTY_FILTER)}
            />
          ) : (
            <QueryFallback query={query} shape="list" />
          )
        }
      />
    </TabScreen>
  );
}
