import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MyReportsLink } from '@/components/reportWriter/MyReportsLink';
import { ReportCard } from '@/components/reports/ReportCard';
import { ReportFilters } from '@/components/reports/ReportFilters';
import { TimelineCard } from '@/components/reports/TimelineCard';
import { EmptyList } from '@/components/shell/EmptyList';
import { TabScreen } from '@/components/shell/TabScreen';
import { Box } from '@/components/ui/Box';
import { NextPageSpinner } from '@/components/ui/NextPageSpinner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenList } from '@/components/ui/ScreenList';
import { EMPTY_FILTER, isFilterActive } from '@/domains/reports/filter';
import { useReports } from '@/domains/reports/queries';

export default function ReportsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const list = useReports(filter);
  const reports = list.data ?? [];

  return (
    <TabScreen
      title={t('common.tabs.reports')}
      contextLine={t('reports.contextLine')}
      updatedAt={list.dataUpdatedAt}
    >
      <ScreenList
        data={reports}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        onEndReached={list.loadNextPage}
        ListHeaderComponent={
          <Box gap="md">
            <MyReportsLink />
            <ReportFilters filter={filter} onChange={setFilter} />
            {reports.length > 0 && <TimelineCard filter={filter} />}
          </Box>
        }
        ListEmptyComponent={
          list.data ? (
            <EmptyList
              section="reports"
              isFiltered={isFilterActive(filter)}
              onClearFilter={() => setFilter(EMPTY_FILTER)}
            />
          ) : (
            <QueryFallback query={list} shape="cards" />
          )
        }
        ListFooterComponent={<NextPageSpinner isVisible={list.isFetchingNextPage} />}
      />
    </TabScreen>
  );
}
