import { useLocalSearchParams } from 'expo-router';

import { OwnReportDetail } from '@/components/reportWriter/OwnReportDetail';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { useOwnReport } from '@/domains/reports/ownReports';

export default function OwnReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnReport(id);
  if (!query.data) return <FallbackScreen query={query} shape="detail" />;
  return <OwnReportDetail report={query.data} />;
}
