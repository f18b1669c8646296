import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/shell/TabScreen';
import { AdministrationLinks } from '@/components/staff/AdministrationLinks';
import { ContentLinks } from '@/components/staff/ContentLinks';
import { SummaryTiles } from '@/components/staff/SummaryTiles';
import { TodayEvents } from '@/components/staff/TodayEvents';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useNow } from '@/core/clock';
import { formatDate } from '@/core/dates';
import { useUser } from '@/domains/session/store';
import { useConsoleSummary } from '@/domains/staff/summary';

export default function StaffScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { role } = useUser();
  const query = useConsoleSummary();
  const summary = query.data;

  return (
    <TabScreen
      title={t('common.tabs.staff')}
      contextLine={formatDate(now, 'longDay')}
      updatedAt={query.dataUpdatedAt}
    >
      <ScreenScrollView>
        {summary ? (
          <SummaryTiles summary={summary} />
        ) : (
          <QueryFallback query={query} shape="counts" />
        )}
        {summary?.todayEvents && <TodayEvents events={summary.todayEvents} />}
        <ContentLinks />
        {role === 'staff' && <AdministrationLinks />}
      </ScreenScrollView>
    </TabScreen>
  );
}
