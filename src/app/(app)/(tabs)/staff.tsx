import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';

import { TabScreen } from '@/components/shell/TabScreen';
import { AdministrationLinks } from '@/components/staff/AdministrationLinks';
import { ContentLinks } from '@/components/staff/ContentLinks';
import { SummaryTiles } from '@/components/staff/SummaryTiles';
import { TodayEvents } from '@/components/staff/TodayEvents';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { screenStyles } from '@/components/ui/Screen';
import { useNow } from '@/core/clock';
import { formatDate } from '@/core/dates';
import { usePullToRefresh } from '@/core/sync/usePullToRefresh';
import { useUser } from '@/domains/session/store';
import { useConsoleSummary } from '@/domains/staff/summary';

export default function StaffScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { role } = useUser();
  const query = useConsoleSummary();
  const summary = query.data;
  const pullToRefresh = usePullToRefresh();

  return (
    <TabScreen
      title={t('common.tabs.staff')}
      contextLine={formatDate(now, 'longDay')}
      updatedAt={query.dataUpdatedAt}
    >
      <ScrollView
        contentContainerStyle={screenStyles.listContent}
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        {summary ? (
          <SummaryTiles summary={summary} />
        ) : (
          <QueryFallback query={query} shape="counts" />
        )}
        {summary?.todayEvents && <TodayEvents events={summary.todayEvents} />}
        <ContentLinks />
        {role === 'staff' && <AdministrationLinks />}
      </ScrollView>
    </TabScreen>
  );
}
