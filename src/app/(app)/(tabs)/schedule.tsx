import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { AgendaList } from '@/components/schedule/AgendaList';
import { CompanyList } from '@/components/schedule/CompanyList';
import { NoPlans } from '@/components/schedule/NoPlans';
import { SyncNotices } from '@/components/schedule/SyncNotices';
import { TabScreen } from '@/components/shell/TabScreen';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useNow } from '@/core/clock';
import { DAYS_PER_WEEK, formatDate, ISO_DATE_FORMAT } from '@/core/dates';
import { useRefetchOnScreenFocus } from '@/core/sync/useRefetchOnScreenFocus';
import { listEntriesBetween } from '@/domains/schedule/agenda';
import { addDays, getDay } from '@/domains/schedule/days';
import { SCHEDULE_QUERY_KEY, useSavedItemsQuery } from '@/domains/schedule/queries';
import { useAgenda, useUnloadedAgendaQuery } from '@/domains/schedule/useAgenda';

const VIEWS = ['agenda', 'companies'] as const;

function EmptyAgenda() {
  const unloadedQuery = useUnloadedAgendaQuery();

  return (
    <ScreenScrollView>
      <SyncNotices />
      {unloadedQuery ? <QueryFallback query={unloadedQuery} shape="list" /> : <NoPlans />}
    </ScreenScrollView>
  );
}

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const today = getDay(now);
  const entries = useAgenda();
  // No live update announces a change made on another device.
  useRefetchOnScreenFocus(SCHEDULE_QUERY_KEY);
  const { dataUpdatedAt } = useSavedItemsQuery();
  const [view, setView] = useState<(typeof VIEWS)[number]>('agenda');
  // Null follows today past midnight.
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const selectedDay = chosenDay ?? today;
  const weekPlanCount = listEntriesBetween(
    entries,
    today,
    addDays(today, DAYS_PER_WEEK - 1),
  ).length;

  function openNewItem() {
    const date = moment(view === 'agenda' ? selectedDay : today).format(ISO_DATE_FORMAT);
    router.push(`/schedule-items/new?date=${date}`);
  }

  const header = (
    <Box gap="md">
      <PermissionBanner />
      <SyncNotices />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </Box>
  );
  const listProps = { entries, header, now, onAdd: openNewItem };

  return (
    <TabScreen
      title={t('common.tabs.schedule')}
      contextLine={
        weekPlanCount > 0
          ? t('schedule.weekSummary', { count: weekPlanCount })
          : formatDate(now, 'longDay')
      }
      updatedAt={dataUpdatedAt}
      action={<IconButton icon={Plus} label={t('schedule.add')} onPress={openNewItem} />}
    >
      {entries.length === 0 ? (
        <EmptyAgenda />
      ) : view === 'companies' ? (
        <CompanyList {...listProps} />
      ) : (
        <AgendaList
          {...listProps}
          selectedDay={selectedDay}
          onSelectDay={(day) => setChosenDay(day === today ? null : day)}
        />
      )}
    </TabScreen>
  );
}
