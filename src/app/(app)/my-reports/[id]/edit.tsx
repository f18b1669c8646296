import { useLocalSearchParams } from 'expo-router';

import { ReportEditor } from '@/components/reportWriter/ReportEditor';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { useLastDefined } from '@/core/useLastDefined';
import { useOwnReport } from '@/domains/reports/ownReports';

export default function EditReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnReport(id);
  // An open editor keeps its text if the report is deleted on another device.
  const report = useLastDefined(query.data);
  return report ? <ReportEditor report={report} /> : <FallbackScreen query={query} shape="form" />;
}
