import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOwnReports } from '@/domains/reports/ownReports';
import { canWriteReports } from '@/domains/reports/rules';
import { useUser } from '@/domains/session/store';

/** Shown to offer holders, and to anyone who wrote a report before a change of role. */
export function MyReportsLink() {
  const { t } = useTranslation();
  const { role } = useUser();
  const reports = useOwnReports().data ?? [];
  if (reports.length === 0 && !canWriteReports(role)) return null;

  const rejectedCount = reports.filter((report) => report.status === 'rejected').length;
  function formatSubtitle() {
    if (rejectedCount > 0) return t('reports.own.rejectedCount', { count: rejectedCount });
    if (reports.length > 0) return t('reports.reportCount', { count: reports.length });
    return t('reports.own.invitation');
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={NotebookPen} tone={rejectedCount > 0 ? 'amber' : 'violet'} />}
        title={t('reports.own.title')}
        subtitle={formatSubtitle()}
        onPress={() => router.push('/my-reports')}
      />
    </RowGroup>
  );
}
