import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { OwnReportRow } from '@/components/reportWriter/OwnReportRow';
import { UnsavedReportRow } from '@/components/reportWriter/UnsavedReportRow';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { TopBar } from '@/components/ui/TopBar';
import { useLocalEdit } from '@/domains/reports/localEdits';
import { useOwnReports } from '@/domains/reports/ownReports';
import { canWriteReports, groupReportsByStatus } from '@/domains/reports/rules';
import { useUser } from '@/domains/session/store';

export default function MyReportsScreen() {
  const { t } = useTranslation();
  const canWrite = canWriteReports(useUser().role);
  const query = useOwnReports();
  const unsavedReport = useLocalEdit(null, query.data);

  function renderEmptyState() {
    if (!query.data) return <QueryFallback query={query} shape="list" />;
    if (unsavedReport) return null;
    return (
      <EmptyState
        icon={NotebookPen}
        title={t('reports.own.empty.title')}
        message={t('reports.own.empty.message')}
      />
    );
  }

  return (
    <Screen hasBottomBar={canWrite}>
      <TopBar title={t('reports.own.title')} />
      <SectionList
        data={groupReportsByStatus(query.data ?? [])}
        getRowKey={(report) => report.id}
        renderHeader={({ key }) => <SectionLabel title={t(`reports.own.statuses.${key}.label`)} />}
        // The key keeps a recycled row from showing another report's local edit.
        renderRow={(report) => <OwnReportRow key={report.id} report={report} />}
        ListHeaderComponent={
          <>
            <OfflineBanner updatedAt={query.dataUpdatedAt} />
            {unsavedReport && <UnsavedReportRow content={unsavedReport.content} />}
          </>
        }
        ListEmptyComponent={renderEmptyState()}
      />
      {canWrite && (
        <Footer>
          <Button
            icon={NotebookPen}
            label={t(unsavedReport ? 'reports.own.continueWriting' : 'common.create.report')}
            onPress={() => router.push('/my-reports/new')}
          />
        </Footer>
      )}
    </Screen>
  );
}
